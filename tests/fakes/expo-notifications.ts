import { Platform } from 'react-native';
import { phone } from './phone';

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const IosAuthorizationStatus = {
  NOT_DETERMINED: 0,
  DENIED: 1,
  AUTHORIZED: 2,
  PROVISIONAL: 3,
};

const CAP = 64;

export async function getPermissionsAsync() {
  const status = phone.permission === 'provisional' ? 'undetermined' : phone.permission;
  const ios = {
    status: ['undetermined', 'denied', 'granted', 'provisional'].indexOf(phone.permission),
  };
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    ...(Platform.OS === 'ios' && { ios }),
  };
}

export async function requestPermissionsAsync() {
  const prompts = Platform.OS === 'ios' || phone.channels.size > 0;
  if (prompts && phone.permission === 'undetermined') phone.permission = phone.answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  if (Platform.OS !== 'android') return null;
  if (!phone.channels.has(id)) phone.channels.set(id, channel);
  return phone.channels.get(id);
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  phone.onNotificationCall('schedule', identifier);
  if (trigger?.type !== 'date') throw new Error('Without a type, this would fire at once.');
  if (!(trigger.date > Date.now())) throw new Error('The trigger is in the past.');
  if (Platform.OS === 'android' && !phone.channels.has(trigger.channelId))
    throw new Error('No such channel.');
  // Past the cap, iOS drops a request without a word.
  if (phone.pending.has(identifier) || phone.pending.size < CAP) {
    phone.pending.set(identifier, { identifier, content, at: new Date(trigger.date), armed: true });
  }
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  phone.onNotificationCall('cancel', identifier);
  phone.pending.delete(identifier);
}

export const getAllScheduledNotificationsAsync = async () =>
  [...phone.pending.values()].map(({ identifier, content }) => ({ identifier, content }));

export const handler = { current: null };
export const setNotificationHandler = (next) => void (handler.current = next);

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
