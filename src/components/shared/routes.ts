import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CareType } from '../../config/care';
import type { Series } from '../../utils/care/series';
import type { CareRecord } from '../../utils/model/care';
import type { Dog, Entries, EntryKind } from '../../utils/model/records';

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

export type Routes = Omit<EntryRoutes, 'EditWalk'> & {
  /** With no `dogId`, the form asks which dogs went. */
  EditWalk: Partial<EntryRoutes['EditWalk']>;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddDog: undefined;
  EditDog: { dogId: string };
  ArchiveDog: { dogId: string };
  DogDetail: { dogId: string };
  Export: { dogId: string };
  /** `last` asks for the next dose of that record's series, and `after` for more care of its visit. */
  EditCare: { last?: CareRecord; after?: CareRecord; type?: CareType };
  ChangeDate: { dogId: string; series: Series };
  RenameSeries: { dogId: string; series: Series };
};

/** What a screen about one dog is given: its route's parameters, and the dog. */
export type DogScreenProps<Name extends keyof Routes> = Routes[Name] & { dog: Dog };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type useNavigation
    interface RootParamList extends Routes {}
  }
}
