import type * as Phone from './notifications';

// A browser cannot schedule a notification for a page that is closed, so the preview has none.

export const showWhileOpen: typeof Phone.showWhileOpen = () => {};
export const readPermission: typeof Phone.readPermission = async () => 'unavailable';
export const requestPermission: typeof Phone.requestPermission = async () => {};
export const needsExactAlarms: typeof Phone.needsExactAlarms = async () => false;
export const requestExactAlarms: typeof Phone.requestExactAlarms = async () => {};
export const systemSleeps: typeof Phone.systemSleeps = () => false;
export const openSystemSettings: typeof Phone.openSystemSettings = async () => {};
export const replacePending: typeof Phone.replacePending = async () => {};
export const dismissAnswered: typeof Phone.dismissAnswered = async () => {};
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => {};
