import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { askMedication } from '@/components/shared/care/askMedication';
import { EntryList } from '@/components/shared/entries/EntryList';
import { ENTRY_ROUTES, useOpen, type DogScreenProps } from '@/components/shared/routes';
import { Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/fields/PickerField';
import { BackButton, Screen } from '@/components/ui/Screen';
import { layout } from '@/components/ui/theme';
import { useTask } from '@/components/ui/useTask';
import { CARE_TYPES, type CareType } from '@/config/care';
import { choicesOf } from '@/utils/basics/collections';
import { DogProfile } from './DogProfile';
import { ScheduleList } from './ScheduleList';
import { SECTIONS, SectionTabs, type SectionName } from './SectionTabs';
import { WeightChart } from './WeightChart';

const CARE_FILTERS = [{ value: null, label: 'All types' }, ...choicesOf(CARE_TYPES)];

export function DogDetailScreen({ dog }: DogScreenProps<'DogDetail'>) {
  const navigation = useNavigation();
  const { open } = useOpen();
  const task = useTask();
  const [chosen, choose] = useState<SectionName>();
  const [careType, setCareType] = useState<CareType | null>(null);
  const dogId = dog.id;
  const archived = dog.archivedOn !== null;
  const wanted = chosen ?? 'careRecords';
  const kind = wanted === 'schedule' ? 'careRecords' : wanted;
  const shown = archived ? kind : wanted;
  const type = shown === 'careRecords' ? careType : null;
  // The list reads again whenever it is handed a new filter.
  const filter = useMemo(() => ({ dogId, kinds: [kind], careType: type }), [dogId, kind, type]);
  const section = SECTIONS[kind];

  async function add() {
    if (kind !== 'careRecords') return open([ENTRY_ROUTES[kind], { dogId }]);
    if (type !== 'medication') return open(['EditCare', { dogId, type: type ?? undefined }]);
    const destination = await askMedication(dogId);
    if (destination) open(destination);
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
          <Button
            kind="plain"
            label="Edit"
            onPress={() => navigation.navigate('EditDog', { dogId })}
          />
          <Button
            kind="soft"
            label="Export"
            icon="share"
            onPress={() => navigation.navigate('Export', { dogId })}
          />
        </>
      }
      footer={
        <Button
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
          filter={filter}
          continues={chosen !== undefined}
          empty={
            <Notice
              icon={kind}
              title={type ? 'None of this type' : section.empty}
              message={section.hint}
            />
          }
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
