import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { AgendaItem } from '@/utils/agenda/items';
import type { Visit } from '@/utils/forms/dose';
import {
  isDose,
  type Care,
  type CareRecord,
  type Dose,
  type ScheduledType,
} from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import type { Dog, Entries, Entry, EntryKind } from '@/utils/model/records';

export type TabRoutes = Record<'Home' | 'Log' | 'Dogs' | 'Settings', undefined>;

/** The form for each kind of entry. */
export const ENTRY_ROUTES = {
  careRecords: 'EditCare',
  weights: 'EditWeight',
  checkIns: 'EditCheckIn',
  walks: 'EditWalk',
} as const;

/** With `stored`, a form edits that entry. */
type EntryRoutes = {
  [K in EntryKind as (typeof ENTRY_ROUTES)[K]]: { dogId: string; stored?: Entries[K] };
};

export type Routes = Omit<EntryRoutes, 'EditWalk' | 'EditCare'> & {
  /** With no `dogId`, the form asks which dogs went. */
  EditWalk: Partial<EntryRoutes['EditWalk']>;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddDog: undefined;
  EditDog: { dogId: string };
  ArchiveDog: { dogId: string };
  DogDetail: { dogId: string };
  Export: { dogId: string };
  /** `last` asks for the next dose of that record's series, and `after` for more care of its visit. */
  EditCare: { dogId: string; stored?: Care; last?: Care; after?: Care; type?: ScheduledType };
  /** With neither `stored` nor `prescriptionId`, it is a single dose. */
  EditDose: { dogId: string; stored?: Dose; prescriptionId?: string; visit?: Visit };
  /** `againId` is the finished one that a new one repeats. */
  EditPrescription: { dogId: string; prescriptionId?: string; againId?: string };
  MoveDoses: { dogId: string; prescription: Prescription };
  /** Change date, or Pause. */
  PutOff: { dogId: string; item: AgendaItem };
};

/** A screen to open, and its parameters. */
export type Destination = {
  [Name in keyof Routes]: [name: Name, params: Routes[Name]];
}[keyof Routes];

export const editRecord = (stored: CareRecord): Destination =>
  isDose(stored)
    ? ['EditDose', { dogId: stored.dogId, stored }]
    : ['EditCare', { dogId: stored.dogId, stored }];

export const editEntry = ({ kind, record }: Entry) =>
  kind === 'careRecords'
    ? editRecord(record)
    : ([ENTRY_ROUTES[kind], { dogId: record.dogId, stored: record }] as Destination);

export const logNextDose = (item: AgendaItem): Destination =>
  item.kind === 'care'
    ? ['EditCare', { dogId: item.dog.id, last: item.series.latest }]
    : ['EditDose', { dogId: item.dog.id, prescriptionId: item.id }];

/** What a screen about one dog is given: its route's parameters, and the dog. */
export type DogScreenProps<Name extends keyof Routes> = Routes[Name] & { dog: Dog };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type useNavigation
    interface RootParamList extends Routes {}
  }
}

/** Opens a screen over the one in view, or in its place. */
export function useOpen() {
  const navigation = useNavigation();
  return {
    open: ([name, params]: Destination) =>
      navigation.dispatch(CommonActions.navigate(name, params)),
    replace: ([name, params]: Destination) =>
      navigation.dispatch(StackActions.replace(name, params)),
  };
}
