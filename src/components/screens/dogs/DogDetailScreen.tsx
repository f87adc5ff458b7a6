import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { askMedication } from '@/components/shared/care/askMedication';
import { EntryList } from '@/components/shared/entries/EntryList';
import { ENTRY_ROUTES, navigate, type DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/fields/choices';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useTask } from '@/components/ui/tasks';
import { layout, Text, Touch, useColors } from '@/components/ui/themed';
import { CARE_TYPES, type CareType } from '@/config/care';
import { choicesOf, keysOf } from '@/utils/basics/collections';
import { DogProfile } from './DogProfile';
import { ScheduleList } from './ScheduleList';
import { WeightChart } from './WeightChart';

/** The words of each section of Dog Detail. */
const SECTIONS = {
  careRecords: {
    label: 'Care',
    add: 'Add care',
    empty: 'No care recorded',
    hint: 'Add a vaccine or a dose, and its next date is worked out for you.',
  },
  schedule: { label: 'Schedule' },
  weights: {
    label: 'Weight',
    add: 'Add weight',
    empty: 'No weights yet',
    hint: 'Add one to start the chart.',
  },
  checkIns: {
    label: 'Check-ins',
    add: 'Check in',
    empty: 'No check-ins yet',
    hint: 'A daily note of appetite, energy and stool shows a vet what changed.',
  },
  walks: {
    label: 'Walks',
    add: 'Add walk',
    empty: 'No walks yet',
    hint: 'Walks add up in the visit summary.',
  },
};

type SectionName = keyof typeof SECTIONS;

const styles = StyleSheet.create({
  // Only large text takes a second row.
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, borderBottomWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
});

type Props = { archived: boolean; chosen: SectionName; onChoose: (name: SectionName) => void };

function SectionTabs({ archived, chosen, onChoose }: Props) {
  const colors = useColors();
  const names = keysOf(SECTIONS).filter((name) => !archived || name !== 'schedule');
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.rule }]}>
      {names.map((name) => {
        const section = SECTIONS[name];
        const selected = name === chosen;
        return (
          <Touch
            key={name}
            role="tab"
            aria-label={name === 'careRecords' ? 'Care history' : section.label}
            aria-selected={selected}
            onPress={() => onChoose(name)}
            style={[styles.tab, { borderColor: selected ? colors.accent : 'transparent' }]}
          >
            <Text type="label" color={selected ? 'accent' : 'muted'}>
              {section.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const CARE_FILTERS = [{ value: null, label: 'All types' }, ...choicesOf(CARE_TYPES)];

export function DogDetailScreen({ dog }: DogScreenProps<'DogDetail'>) {
  const task = useTask();
  const [chosen, choose] = useState<SectionName>();
  const [careType, setCareType] = useState<CareType | null>(null);
  const dogId = dog.id;
  const archived = dog.archivedOn !== null;
  const wanted = chosen ?? 'careRecords';
  const kind = wanted === 'schedule' ? 'careRecords' : wanted;
  const shown = archived ? kind : wanted;
  const type = shown === 'careRecords' ? careType : null;
  const section = SECTIONS[kind];

  const edit = () => navigate(['EditDog', { dogId }]);
  const makePapers = () => navigate(['Export', { dogId }]);

  async function add() {
    if (kind !== 'careRecords') return navigate([ENTRY_ROUTES[kind], { dogId }]);
    if (type !== 'medication') return navigate(['EditCare', { dogId, type: type ?? undefined }]);
    const destination = await askMedication(dogId);
    if (destination) navigate(destination);
  }

  const top = (
    <>
      <DogProfile dog={dog} />
      <SectionTabs archived={archived} chosen={shown} onChoose={choose} />
    </>
  );

  return (
    <Screen
      header={
        <>
          <BackButton />
          <View style={layout.fill} />
          <Button kind="plain" label="Edit" onPress={edit} />
          <Button label="Export" icon="share" onPress={makePapers} />
        </>
      }
      footer={
        <Button
          kind="filled"
          label={section.add}
          icon="add"
          onPress={() => task.run(add, 'The prescriptions couldn’t be read.')}
        />
      }
    >
      {shown === 'schedule' ? (
        <ScheduleList dog={dog}>{top}</ScheduleList>
      ) : (
        <EntryList
          filter={{ dogId, kinds: [kind], careType: type }}
          continues={chosen !== undefined}
          empty={{
            icon: kind,
            title: type ? 'None of this type' : section.empty,
            message: section.hint,
          }}
        >
          {top}
          {kind === 'careRecords' && (
            <PickerField label="Show" choices={CARE_FILTERS} value={type} onChange={setCareType} />
          )}
          {kind === 'weights' && <WeightChart dog={dog} />}
        </EntryList>
      )}
    </Screen>
  );
}
