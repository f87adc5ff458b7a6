import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { AgendaItem } from '@/utils/agenda/items';
import type { CareStart } from '@/utils/forms/care/draft';
import type { DoseStart } from '@/utils/forms/dose';
import { isDose, type CareRecord } from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import type { CheckIn, Dog, Entry, Walk, Weight } from '@/utils/model/records';

/** The form for each kind of entry. */
export const ENTRY_ROUTES = {
  careRecords: 'EditCare',
  weights: 'EditWeight',
  checkIns: 'EditCheckIn',
  walks: 'EditWalk',
} as const;

/** With `stored`, a form edits that entry. */
export type Routes = {
  Tabs: { screen: 'Home' } | undefined;
  EditWeight: { dogId: string; stored?: Weight };
  EditCheckIn: { dogId: string; stored?: CheckIn };
  /** With no `dogId`, the form asks which dogs went. */
  EditWalk: { dogId?: string; stored?: Walk };
  AddDog: object;
  EditDog: { dogId: string };
  ArchiveDog: { dogId: string };
  DogDetail: { dogId: string };
  Export: { dogId: string };
  EditCare: { dogId: string } & CareStart;
  /** With neither `stored` nor `prescriptionId`, it is a single dose. */
  EditDose: { dogId: string } & DoseStart;
  Doses: { dogId: string; prescriptionId: string };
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

/** What an item's row opens: the next dose of care, or a prescription's Doses. */
export const openItem = (item: AgendaItem): Destination =>
  item.kind === 'care'
    ? ['EditCare', { dogId: item.dog.id, last: item.series.latest }]
    : ['Doses', { dogId: item.dog.id, prescriptionId: item.id }];

/** What a screen about one dog is given: its route's parameters, and the dog. */
export type DogScreenProps<Name extends keyof Routes> = Routes[Name] & { dog: Dog };

export const navigationRef = createNavigationContainerRef<Routes>();

/** Opens a screen over the one in view. */
export const navigate = ([name, params]: Destination) =>
  navigationRef.dispatch(CommonActions.navigate(name, params));

/** Opens a screen in place of the one in view. */
export const replace = ([name, params]: Destination) =>
  navigationRef.dispatch(StackActions.replace(name, params));
