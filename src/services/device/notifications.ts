import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { NOTIFICATIONS } from '@/config/limits';
import type { Notice, NotificationPlan } from '@/utils/agenda/notificationPlan';
import { dayOf, timeOf, toMoment } from '@/utils/basics/dates';

/** `unasked` means that the system would still show its prompt. */
type Permission = 'granted' | 'unasked' | 'denied' | 'unavailable';

/** What a notification carries. Those that earlier releases left have only the dog. */
type Carried = Partial<Pick<Notice, 'dogId' | 'wallTime' | 'subjects'>>;

// An app can't change a channel that exists, and the one of earlier releases doesn't vibrate.
const CHANNEL = 'care';
const EARLIER_CHANNEL = 'reminders';

/** Without this, the system drops a notification that comes while the app is open. */
export const showWhileOpen = () =>
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

/** Android 13 shows no prompt until a channel exists. The owner's choice of importance is kept. */
async function createChannel() {
  if (Platform.OS !== 'android') return null;
  const earlier = await Notifications.getNotificationChannelAsync(EARLIER_CHANNEL);
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Care reminders',
    importance: earlier?.importance ?? Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  if (earlier) await Notifications.deleteNotificationChannelAsync(EARLIER_CHANNEL);
  return channel;
}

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

/** Whether Android may deliver reminders late until the owner allows exact alarms. */
export async function needsExactAlarms(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getExactAlarmPermissionsAsync();
  return !granted && canAskAgain;
}

/** Opens the system's page for exact alarms, and settles when the owner comes back. */
export async function requestExactAlarms(): Promise<void> {
  await Notifications.requestExactAlarmPermissionsAsync();
}

/** Android drops the alarms of an app that goes unopened for a few months. */
export const systemSleeps = () => Platform.OS === 'android';

export const openSystemSettings = () => Linking.openSettings();

/** The default delivery is exact. As an alarm clock, a dose would end Android's Do Not Disturb. */
const schedule = ({ id, at, wallTime, subjects, dogId, title, body }: Notice) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { dogId, wallTime, subjects } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });

const cancel = (ids: string[]) =>
  Promise.allSettled(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));

const carriedBy = ({ content }: Notifications.NotificationRequest): Carried => content.data ?? {};

const namesAny = ({ subjects = [] }: Carried, stillDue: Set<string>) =>
  subjects.some((subject) => stillDue.has(subject));

const hasPassed = ({ wallTime }: Carried) =>
  wallTime !== undefined && toMoment(dayOf(wallTime), timeOf(wallTime)) <= new Date();

/**
 * Makes `notices` the pending notifications, beside any that are late and still due. Each is
 * scheduled even if it is listed, because an Android force-stop clears the alarms and not the list.
 * The rest are cancelled afterwards, so that being killed halfway loses none; only as many go first
 * as the system's cap needs.
 */
export async function replacePending({ notices, stillDue }: NotificationPlan): Promise<void> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const listed = new Set(pending.map(({ identifier }) => identifier));
  const planned = new Set(notices.map(({ id }) => id));
  const unplanned = pending.filter(({ identifier }) => !planned.has(identifier));
  const isLate = (carried: Carried) => hasPassed(carried) && namesAny(carried, stillDue);
  const stale = unplanned
    .filter((request) => !isLate(carriedBy(request)))
    .map(({ identifier }) => identifier);
  // Android takes an alarm away if it is set again just as its moment passes.
  const isAboutToFire = ({ id, at }: Notice) =>
    +at <= Date.now() + (listed.has(id) ? NOTIFICATIONS.aboutToFireMs : 0);

  const excess = Math.max(0, notices.length + unplanned.length - NOTIFICATIONS.systemCap);
  await cancel(stale.slice(0, excess));
  // One that fails must not hold up the others.
  const results = await Promise.allSettled(
    notices.filter((notice) => !isAboutToFire(notice)).map(schedule),
  );
  await cancel(stale.slice(excess));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

/** Clears the tray of what is no longer due. Android drops new notifications once it is crowded. */
export async function dismissAnswered({ stillDue }: NotificationPlan): Promise<void> {
  const showing = await Notifications.getPresentedNotificationsAsync();
  // The heading that Android puts over several notifications is listed too, with no trigger.
  const answered = showing.filter(
    ({ request }) => request.trigger && !namesAny(carriedBy(request), stillDue),
  );
  await Promise.all(
    answered.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

/** Reports the dog of each tapped notification, and of the one that started the app. */
export function onNotificationTap(show: (dogId: string) => void): () => void {
  const respond = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    show(String(carriedBy(response.notification.request).dogId));
  };
  respond(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => subscription.remove();
}
