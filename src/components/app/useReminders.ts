import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { onNotificationTap } from '../../services/device/notifications';
import { keepRemindersInSync } from '../../services/journal/reminders';
import { useJournal } from '../shared/JournalProvider';
import type { Routes } from '../shared/routes';

/** Keeps notifications planned and, once there is a navigator, opens Home for a tapped one's dog. */
export function useReminders(navigation: NavigationContainerRef<Routes> | null) {
  const { select } = useJournal();

  useEffect(() => keepRemindersInSync(), []);

  useEffect(() => {
    if (!navigation) return;
    return onNotificationTap((dogId) => {
      select(dogId);
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    });
  }, [navigation, select]);
}
