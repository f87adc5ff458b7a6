import type * as Real from 'expo-notifications';
import { Platform } from 'react-native';
import { phone } from './phone';

export const SchedulableTriggerInputTypes = {
  DATE: 'date' satisfies `${Real.SchedulableTriggerInputTypes.DATE}`,
};
export const AndroidImportance: Partial<typeof Real.AndroidImportance> = { NONE: 2, HIGH: 6 };
export const IosAuthorizationStatus: Partial<typeof Real.IosAuthorizationStatus> = {
  NOT_DETERMINED: 0,
  DENIED: 1,
  AUTHORIZED: 2,
  PROVISIONAL: 3,
};

const CAP = 64;

export const getPermissionsAsync: typeof Real.getPermissionsAsync = async () => {
  const status = phone.permission === 'provisional' ? 'undetermined' : phone.permission;
  const ios = {
    status: ['undetermined', 'denied', 'granted', 'provisional'].indexOf(phone.permission),
  } as Real.NotificationPermissionsStatus['ios'];
  return {
    status: status as Real.PermissionStatus,
    granted: status === 'granted',
    canAskAgain: status !== 'denied' || phone.mayAskAgain,
    expires: 'never',
    ...(Platform.OS === 'ios' && { ios }),
  };
};

export const requestPermissionsAsync: typeof Real.requestPermissionsAsync = async () => {
  const isFirst = phone.permission === 'undetermined';
  if ((Platform.OS === 'ios' || phone.channels.size > 0) && (isFirst || phone.mayAskAgain)) {
    phone.permission = phone.answer;
    phone.mayAskAgain = Platform.OS === 'android' && isFirst && phone.answer === 'denied';
  }
  return getPermissionsAsync();
};

export const setNotificationChannelAsync: typeof Real.setNotificationChannelAsync = async (
  id,
  channel,
) => {
  if (Platform.OS !== 'android') return null;
  if (!phone.channels.has(id)) phone.channels.set(id, channel);
  return phone.channels.get(id) as Real.NotificationChannel;
};

export const getNotificationChannelAsync: typeof Real.getNotificationChannelAsync = async (id) =>
  (phone.channels.get(id) as Real.NotificationChannel | undefined) ?? null;

export const deleteNotificationChannelAsync: typeof Real.deleteNotificationChannelAsync = async (
  id,
) => void phone.channels.delete(id);

export const getExactAlarmPermissionsAsync: typeof Real.getExactAlarmPermissionsAsync =
  async () => {
    const granted = Platform.OS !== 'android' || phone.exactAlarms;
    const status = (granted ? 'granted' : 'denied') as Real.PermissionStatus;
    return { status, granted, canAskAgain: true, expires: 'never' };
  };

export const requestExactAlarmPermissionsAsync: typeof Real.requestExactAlarmPermissionsAsync =
  async () => {
    if (Platform.OS === 'android' && !phone.exactAlarms) {
      phone.exactAlarmsAsked++;
      phone.exactAlarms = phone.exactAlarmsAnswer;
    }
    return getExactAlarmPermissionsAsync();
  };

export const scheduleNotificationAsync: typeof Real.scheduleNotificationAsync = async ({
  identifier = String(Math.random()),
  content,
  trigger,
}) => {
  phone.onNotificationCall('schedule', identifier);
  if (!trigger || !('type' in trigger) || trigger.type !== 'date')
    throw new Error('Without a type, this would fire at once.');
  if (!(+trigger.date > Date.now())) {
    // Android also removes what was pending under that identifier.
    if (Platform.OS === 'android') phone.pending.delete(identifier);
    throw new Error('The trigger is in the past.');
  }
  if (Platform.OS === 'android' && !phone.channels.has(String(trigger.channelId)))
    throw new Error('No such channel.');
  // Past the cap, iOS drops a request without a word.
  if (phone.pending.has(identifier) || phone.pending.size < CAP) {
    phone.pending.set(identifier, {
      identifier,
      content: JSON.parse(JSON.stringify(content)),
      at: new Date(trigger.date),
      armed: true,
      delivery: trigger.delivery ?? 'bestEffort',
      exact: Platform.OS === 'ios' || phone.exactAlarms,
    });
  }
  return identifier;
};

export const cancelScheduledNotificationAsync: typeof Real.cancelScheduledNotificationAsync =
  async (identifier) => {
    phone.onNotificationCall('cancel', identifier);
    phone.pending.delete(identifier);
  };

export const getAllScheduledNotificationsAsync: typeof Real.getAllScheduledNotificationsAsync =
  async () =>
    [...phone.pending.values()].map(
      ({ identifier, content }) => ({ identifier, content }) as Real.NotificationRequest,
    );

/** The system delivers what is due by now. An alarm that this isn't called for is late. */
export function deliver() {
  for (const { identifier, content, at, armed } of phone.pending.values()) {
    if (!armed || +at > Date.now()) continue;
    phone.pending.delete(identifier);
    const request = { identifier, content, trigger: { type: 'date', date: +at } };
    phone.showing.set(identifier, request as Real.NotificationRequest);
  }
}

export const getPresentedNotificationsAsync: typeof Real.getPresentedNotificationsAsync =
  async () => [...phone.showing.values()].map((request) => ({ date: Date.now(), request }));

export const dismissNotificationAsync: typeof Real.dismissNotificationAsync = async (identifier) =>
  void phone.showing.delete(identifier);

export const handler = { current: null as Real.NotificationHandler | null };
export const setNotificationHandler: typeof Real.setNotificationHandler = (next) =>
  void (handler.current = next);

export const getLastNotificationResponse: typeof Real.getLastNotificationResponse = () =>
  phone.lastResponse;
export const clearLastNotificationResponse: typeof Real.clearLastNotificationResponse = () =>
  void (phone.lastResponse = null);

export const addNotificationResponseReceivedListener: typeof Real.addNotificationResponseReceivedListener =
  (listener) => {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  };
