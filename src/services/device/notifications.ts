import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { NOTIFICATIONS } from '../../config/limits';
import type { Notice } from '../../utils/agenda/notificationPlan';

/** `unasked` means that the system would still show its prompt. */
type Permission = 'granted' | 'unasked' | 'denied' | 'unavailable';

const CHANNEL = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no prompt until a channel exists. An existing channel keeps the owner's choices. */
const createChannel = async () =>
  Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Care reminders',
        importance: Notifications.AndroidImportance.HIGH,
      })
    : null;

export async function readPermission(): Promise<Permission> {
  const channel = await createChannel();
  const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export async function requestPermission(): Promise<void> {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** Android drops the alarms of an app that goes unopened for a few months. */
export const systemSleeps = () => Platform.OS === 'android';

export const openSystemSettings = () => Linking.openSettings();

const schedule = ({ id, at, dogId, title, body }: Notice) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { dogId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });

const cancel = (ids: string[]) =>
  Promise.allSettled(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));

/**
 * Makes `plan` the pending notifications. Each is scheduled even if it is listed, because an Android
 * force-stop clears the alarms and not the list. The rest are cancelled afterwards, so that being
 * killed halfway loses none; only as many go first as the system's cap needs.
 */
export async function replacePending(plan: Notice[]): Promise<void> {
  const planned = new Set(plan.map(({ id }) => id));
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const stale = pending.map(({ identifier }) => identifier).filter((id) => !planned.has(id));
  const excess = Math.max(0, plan.length + stale.length - NOTIFICATIONS.systemCap);
  await cancel(stale.slice(0, excess));
  // One that fails must not hold up the others.
  const results = await Promise.allSettled(plan.map(schedule));
  await cancel(stale.slice(excess));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** Reports the dog of each tapped notification, and of the one that started the app. */
export function onNotificationTap(show: (dogId: string) => void): () => void {
  const respond = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    show(String(response.notification.request.content.data?.dogId));
  };
  respond(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => subscription.remove();
}
