import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { startTransition, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { CareEditScreen } from '@/components/screens/care/CareEditScreen';
import { CheckInEditScreen } from '@/components/screens/checkIn/CheckInEditScreen';
import { ArchiveScreen } from '@/components/screens/dogs/ArchiveScreen';
import { DogDetailScreen } from '@/components/screens/dogs/DogDetailScreen';
import { DogEditScreen } from '@/components/screens/dogs/DogEditScreen';
import { DogsScreen } from '@/components/screens/dogs/DogsScreen';
import { ExportScreen } from '@/components/screens/export/ExportScreen';
import { HomeScreen } from '@/components/screens/home/HomeScreen';
import { LogScreen } from '@/components/screens/log/LogScreen';
import { DoseEditScreen } from '@/components/screens/medication/DoseEditScreen';
import { DosesScreen } from '@/components/screens/medication/DosesScreen';
import { MoveDosesScreen } from '@/components/screens/medication/MoveDosesScreen';
import { PrescriptionEditScreen } from '@/components/screens/medication/PrescriptionEditScreen';
import { PutOffScreen } from '@/components/screens/reminder/PutOffScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';
import { WalkEditScreen } from '@/components/screens/walk/WalkEditScreen';
import { WeightEditScreen } from '@/components/screens/weight/WeightEditScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { navigationRef, type Routes } from '@/components/shared/routes';
import { withProgress } from '@/components/ui/dialogs';
import { raiseTapShield } from '@/components/ui/TapShield';
import { layout, useColors } from '@/components/ui/themed';
import { dismissToast } from '@/components/ui/Toast';
import { onNotificationTap } from '@/services/device/notifications';
import { tidyJournal } from '@/services/journal/household';
import { keepRemindersInSync } from '@/services/journal/reminders';
import { screenLayout, tabLayout, withDog } from './screenLayout';
import { TabBar } from './TabBar';

/** Keeps notifications planned, tidies the journal's file, and opens Home for a tapped one's dog. */
function Upkeep() {
  const { select } = useJournal();

  useEffect(() => keepRemindersInSync(), []);
  useEffect(() => void tidyJournal((work) => withProgress('Freeing up space', work)), []);

  useEffect(
    () =>
      onNotificationTap((dogId) => {
        select(dogId);
        navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
      }),
    [select],
  );

  return null;
}

const Stack = createStackNavigator<Routes>();
const Tab = createBottomTabNavigator();

const editWalk = ({ route: { params } }: { route: { params: Routes['EditWalk'] } }) => (
  <WalkEditScreen key={JSON.stringify(params)} {...params} />
);

const STACK_OPTIONS = {
  headerShown: false,
  cardStyle: layout.fill,
  // In a browser, a detached list measures its rows as empty and loads the whole history to fill
  // itself, and a card with any other header mode is restyled and laid out a second time.
  ...(Platform.OS === 'web' && ({ detachPreviousScreen: false, headerMode: 'float' } as const)),
};

/** By this many milliseconds after the tabs, Home has been drawn. */
const HOME_FIRST = 400;

/** The other tabs are drawn out of sight, so that each is ready when it is first opened. */
function Tabs() {
  const [lazy, setLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLazy(false)), HOME_FIRST);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false, lazy }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Dogs" component={DogsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator({ startOnAddDog }: { startOnAddDog: boolean }) {
  const colors = useColors();
  const [ready, setReady] = useState(false);
  const depth = useRef(startOnAddDog ? 2 : 1);

  function noteScreenChange(state?: NavigationState) {
    raiseTapShield();
    const next = state?.routes.length ?? 1;
    // What was said of the last screen would cover the one that opens over it.
    if (next > depth.current) dismissToast();
    depth.current = next;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => {
        raiseTapShield();
        setReady(true);
      }}
      onStateChange={noteScreenChange}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
      initialState={startOnAddDog ? { routes: [{ name: 'Tabs' }, { name: 'AddDog' }] } : undefined}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AddDog" component={DogEditScreen} />
        <Stack.Screen name="EditDog">{withDog(DogEditScreen)}</Stack.Screen>
        <Stack.Screen name="ArchiveDog">{withDog(ArchiveScreen)}</Stack.Screen>
        <Stack.Screen name="DogDetail">{withDog(DogDetailScreen)}</Stack.Screen>
        <Stack.Screen name="Export">{withDog(ExportScreen)}</Stack.Screen>
        <Stack.Screen name="EditCare">{withDog(CareEditScreen)}</Stack.Screen>
        <Stack.Screen name="Doses">{withDog(DosesScreen)}</Stack.Screen>
        <Stack.Screen name="EditDose">{withDog(DoseEditScreen)}</Stack.Screen>
        <Stack.Screen name="EditPrescription">{withDog(PrescriptionEditScreen)}</Stack.Screen>
        <Stack.Screen name="MoveDoses">{withDog(MoveDosesScreen)}</Stack.Screen>
        <Stack.Screen name="PutOff">{withDog(PutOffScreen)}</Stack.Screen>
        <Stack.Screen name="EditWeight">{withDog(WeightEditScreen)}</Stack.Screen>
        <Stack.Screen name="EditCheckIn">{withDog(CheckInEditScreen)}</Stack.Screen>
        <Stack.Screen name="EditWalk">{editWalk}</Stack.Screen>
      </Stack.Navigator>
      {ready && <Upkeep />}
    </NavigationContainer>
  );
}
