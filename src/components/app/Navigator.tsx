import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { CareEditScreen } from '../screens/care/CareEditScreen';
import { RenameSeriesScreen } from '../screens/care/RenameSeriesScreen';
import { CheckInEditScreen } from '../screens/checkIn/CheckInEditScreen';
import { ArchiveScreen } from '../screens/dogs/ArchiveScreen';
import { DogDetailScreen } from '../screens/dogs/DogDetailScreen';
import { DogEditScreen } from '../screens/dogs/DogEditScreen';
import { DogsScreen } from '../screens/dogs/DogsScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { DoseEditScreen } from '../screens/medication/DoseEditScreen';
import { MoveDosesScreen } from '../screens/medication/MoveDosesScreen';
import { PrescriptionEditScreen } from '../screens/medication/PrescriptionEditScreen';
import { PutOffScreen } from '../screens/reminder/PutOffScreen';
import { useReminders } from './useReminders';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { layout } from '../ui/layout';
import { raiseTapShield } from '../ui/TapShield';
import { dismissToast } from '../ui/Toast';
import { useColors } from '../ui/useColors';
import { WalkEditScreen } from '../screens/walk/WalkEditScreen';
import { WeightEditScreen } from '../screens/weight/WeightEditScreen';
import type { Routes, TabRoutes } from '../shared/routes';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { withDog } from './withDog';

const Stack = createStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const EditDog = withDog<Routes['EditDog']>(DogEditScreen);
const ArchiveDog = withDog<Routes['ArchiveDog']>(ArchiveScreen);
const DogDetail = withDog<Routes['DogDetail']>(DogDetailScreen);
const Export = withDog<Routes['Export']>(ExportScreen);
const EditCare = withDog<Routes['EditCare']>(CareEditScreen);
const EditDose = withDog<Routes['EditDose']>(DoseEditScreen);
const EditPrescription = withDog<Routes['EditPrescription']>(PrescriptionEditScreen);
const MoveDoses = withDog<Routes['MoveDoses']>(MoveDosesScreen);
const PutOff = withDog<Routes['PutOff']>(PutOffScreen);
const RenameSeries = withDog<Routes['RenameSeries']>(RenameSeriesScreen);
const EditWeight = withDog<Routes['EditWeight']>(WeightEditScreen);
const EditCheckIn = withDog<Routes['EditCheckIn']>(CheckInEditScreen);
const EditWalk = ({ route: { params } }: { route: { params: Routes['EditWalk'] } }) => (
  <WalkEditScreen key={JSON.stringify(params)} {...params} />
);

const STACK_OPTIONS = {
  headerShown: false,
  cardStyle: layout.fill,
  // In a browser, a detached list measures its rows as empty and loads the whole history to fill
  // itself, and a card with any other header mode is restyled and laid out a second time.
  ...(Platform.OS === 'web' && ({ detachPreviousScreen: false, headerMode: 'float' } as const)),
};

const Tabs = () => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenLayout={screenLayout}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Log" component={LogScreen} />
    <Tab.Screen name="Dogs" component={DogsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export function Navigator({ startOnAddDog }: { startOnAddDog: boolean }) {
  const colors = useColors();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  useReminders(ready ? navigation : null);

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
      ref={navigation}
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
        <Stack.Screen name="EditDog" component={EditDog} />
        <Stack.Screen name="ArchiveDog" component={ArchiveDog} />
        <Stack.Screen name="DogDetail" component={DogDetail} />
        <Stack.Screen name="Export" component={Export} />
        <Stack.Screen name="EditCare" component={EditCare} />
        <Stack.Screen name="EditDose" component={EditDose} />
        <Stack.Screen name="EditPrescription" component={EditPrescription} />
        <Stack.Screen name="MoveDoses" component={MoveDoses} />
        <Stack.Screen name="PutOff" component={PutOff} />
        <Stack.Screen name="RenameSeries" component={RenameSeries} />
        <Stack.Screen name="EditWeight" component={EditWeight} />
        <Stack.Screen name="EditCheckIn" component={EditCheckIn} />
        <Stack.Screen name="EditWalk" component={EditWalk} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
