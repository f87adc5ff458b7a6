import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CARE_TYPES, type CareType } from '../../../config/care';
import { choicesOf } from '../../../utils/choices';
import { breedName, describeAge, describeSex } from '../../../utils/dogs';
import type { EntryKind } from '../../../utils/records';
import { dotted } from '../../../utils/text';
import { useJournal } from '../../shared/JournalProvider';
import { EntryList } from '../../shared/EntryList';
import { BackButton } from '../../ui/BackButton';
import { ENTRY_ROUTES, type DogScreenProps } from '../../shared/routes';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { PickerField } from '../../ui/fields/PickerField';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { WeightChart } from './WeightChart';
import { DogAvatar } from '../../shared/DogAvatar';

const SECTIONS = {
  careRecords: {
    label: 'Care history',
    add: 'Add care',
    empty: 'No care recorded',
    hint: 'Add a vaccine or a dose, and its next date is worked out for you.',
  },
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

const CARE_FILTERS = [{ value: null, label: 'All types' }, ...choicesOf(CARE_TYPES)];

export function DogDetailScreen({ dog }: DogScreenProps<'DogDetail'>) {
  const navigation = useNavigation();
  const { today } = useJournal();
  const [kind, setKind] = useState<EntryKind>('careRecords');
  const [careType, setCareType] = useState<CareType | null>(null);
  const dogId = dog.id;
  const filter = useMemo(() => ({ dogId, kinds: [kind], careType }), [dogId, kind, careType]);
  const section = SECTIONS[kind];
  const isCare = kind === 'careRecords';

  const add = () =>
    isCare
      ? navigation.navigate('EditCare', { dogId, type: careType ?? undefined })
      : navigation.navigate(ENTRY_ROUTES[kind], { dogId });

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
      footer={<Button label={section.add} icon="add" onPress={add} />}
    >
      <EntryList
        filter={filter}
        empty={
          <Notice
            icon={kind}
            title={isCare && careType ? 'None of this type' : section.empty}
            message={section.hint}
          />
        }
      >
        <View style={layout.row}>
          <DogAvatar dog={dog} size={80} />
          <View style={layout.fill}>
            <Text type="title">{dog.name}</Text>
            <Text type="detail" color="muted">
              {dotted(breedName(dog), describeSex(dog), describeAge(dog, today))}
            </Text>
            {dog.microchip && (
              <Text type="detail" color="muted" selectable>
                Microchip {dog.microchip}
              </Text>
            )}
          </View>
        </View>
        <View role="tablist" style={layout.chips}>
          {choicesOf(SECTIONS).map(({ value, label }) => (
            <Chip
              key={value}
              role="tab"
              grow
              label={label}
              chosen={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </View>
        {isCare && (
          <PickerField
            label="Show"
            choices={CARE_FILTERS}
            value={careType}
            onChange={setCareType}
          />
        )}
        {kind === 'weights' && <WeightChart dog={dog} />}
      </EntryList>
    </Screen>
  );
}
