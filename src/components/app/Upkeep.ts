import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import type { Routes } from '@/components/shared/routes';
import { onNotificationTap } from '@/services/device/notifications';
import { tidyJournal } from '@/services/journal/household';
import { keepRemindersInSync } from '@/services/journal/reminders';

/** Keeps notifications planned, tidies the journal's file, and opens Home for a tapped one's dog. */
export function Upkeep({ navigation }: { navigation: NavigationContainerRef<Routes> }) {
  const { select } = useJournal();

  useEffect(() => keepRemindersInSync(), []);
  useEffect(() => void tidyJournal(), []);

  useEffect(
    () =>
      onNotificationTap((dogId) => {
        select(dogId);
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      }),
    [navigation, select],
  );

  return null;
}
