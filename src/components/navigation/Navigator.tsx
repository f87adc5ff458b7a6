import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { Dog } from '../../utils/records';
import { CareEditScreen } from '../care/CareEditScreen';
import { CheckInEditScreen } from '../checkIn/CheckInEditScreen';
import { DogDetailScreen } from '../dogs/DogDetailScreen';
import { DogEditScreen } from '../dogs/DogEditScreen';
import { DogsScreen } from '../dogs/DogsScreen';
import { ExportScreen } from '../export/ExportScreen';
import { HomeScreen } from '../home/HomeScreen';
import { useJournal } from '../journal/JournalProvider';
import { LogScreen } from '../log/LogScreen';
import { useReminders } from '../reminders/useReminders';
import { SettingsScreen } from '../settings/SettingsScreen';
import { layout } from '../ui/layout';
import { useColors } from '../ui/useColors';
import { WalkEditScreen } from '../walk/WalkEditScreen';
import { WeightEditScreen } from '../weight/WeightEditScreen';
import type { Routes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** Looks up the dog that a route names. A deleted dog's screens are blank as they close. */
function withDog<Params extends { dogId: string }>(Screen: ComponentType<Params & { dog: Dog }>) {
  return function DogScreen({ route: { params } }: { route: { params: Params } }) {
    const dog = useJournal().dogs.find(({ id }) => id === params.dogId);
    // Two quick taps on different rows reuse the route. The key keeps one's draft from being saved over the other.
    return dog ? <Screen key={JSON.stringify(params)} {...params} dog={dog} /> : null;
  };
}

const EditDog = withDog<Routes['EditDog']>(DogEditScreen);
const DogDetail = withDog<Routes['DogDetail']>(DogDetailScreen);
const Export = withDog<Routes['Export']>(ExportScreen);
const CareEdit = withDog<Routes['careRecords']>(CareEditScreen);
const WeightEdit = withDog<Routes['weights']>(WeightEditScreen);
const CheckInEdit = withDog<Routes['checkIns']>(CheckInEditScreen);
const WalkEdit = withDog<Routes['walks']>(WalkEditScreen);

const STACK_OPTIONS = {
  headerShown: false,
  cardStyle: layout.fill,
  // In a browser, a detached list measures its rows as empty and loads the whole history to fill itself.
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

/** Takes a screen that is out of view out of a browser's focus order. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  return (
    <View style={layout.fill} {...{ inert: !useIsFocused() }}>
      {children}
    </View>
  );
}

const screenLayout = ({ children }: { children: ReactNode }) => (
  <InertWhenCovered>{children}</InertWhenCovered>
);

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

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
      initialState={startOnAddDog ? { routes: [{ name: 'Tabs' }, { name: 'AddDog' }] } : undefined}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AddDog" component={DogEditScreen} />
        <Stack.Screen name="EditDog" component={EditDog} />
        <Stack.Screen name="DogDetail" component={DogDetail} />
        <Stack.Screen name="Export" component={Export} />
        <Stack.Screen name="careRecords" component={CareEdit} />
        <Stack.Screen name="weights" component={WeightEdit} />
        <Stack.Screen name="checkIns" component={CheckInEdit} />
        <Stack.Screen name="walks" component={WalkEdit} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
