import { useState, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { DogHeading } from '@/components/shared/dogs/DogAvatar';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { useAlbum } from '@/components/shared/photos/usePhotos';
import type { DogScreenProps } from '@/components/shared/routes';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/fields/DateField';
import { BackButton, Page, Screen } from '@/components/ui/Screen';
import { useTask } from '@/components/ui/tasks';
import { Hint, layout, Text, Touch, useColors } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { printPaper, sharePaper } from '@/services/device/printing';
import { makeVaccinationCard, makeVisitSummary, previewPhotos } from '@/services/journal/documents';
import type { DayRange } from '@/utils/basics/dates';
import { plural } from '@/utils/basics/text';
import type { Paper } from '@/utils/documents/page';
import { checkRange, defaultRange } from '@/utils/forms/days';

type Props = { label: string; hint: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the control, and the system's switch only shows its state. */
function SwitchRow({ label, hint, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Text type="strong">{label}</Text>
        <Hint>{hint}</Hint>
      </View>
      <View aria-hidden style={{ pointerEvents: 'none' }} {...{ inert: true }}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.accentSoft}
          {...{ activeThumbColor: colors.accentSoft }}
        />
      </View>
    </Touch>
  );
}

const OUTLETS = [
  { label: 'Share', kind: 'filled', send: sharePaper },
  { label: 'Print', kind: 'soft', send: printPaper },
] as const;

export function ExportScreen({ dog }: DogScreenProps<'Export'>) {
  const { today, settings } = useJournal();
  // The draft holds only the ends that the owner chose, so the others move on at midnight.
  const rangeOf = (chosen: Partial<DayRange>) => ({
    ...defaultRange(dog.archivedOn ?? today),
    ...chosen,
  });
  const form = useForm({} as Partial<DayRange>, (chosen) => checkRange(rangeOf(chosen), today));
  const { from, to } = rangeOf(form.draft);
  // One task serves all four buttons, since the system shows one sheet at a time.
  const task = useTask();
  const [pressed, setPressed] = useState('');
  const hasPhotos = useAlbum()?.dogsWithPapers.has(dog.id);
  const [withPhotos, setWithPhotos] = useState(true);

  const photos = useQuery(previewPhotos, [dog, { from, to }]).data;
  function carrying(chosen?: { sheets: unknown[]; leftOut: number }) {
    if (!hasPhotos || !chosen) return '';
    const leftOut =
      withPhotos && chosen.leftOut > 0 ? `, and leave out ${chosen.leftOut} for lack of room` : '';
    return `\nIt will carry ${plural(withPhotos ? chosen.sheets.length : 0, 'photo')}${leftOut}.`;
  }

  async function makeSummary() {
    const range = form.submit();
    return range && makeVisitSummary(dog, range, settings, withPhotos);
  }

  const offer = (
    title: string,
    purpose: string,
    make: () => Promise<Paper | null>,
    fields?: ReactNode,
  ) => (
    <Block>
      <View>
        <Text type="heading">{title}</Text>
        <Hint>{purpose}</Hint>
      </View>
      {fields}
      <View style={layout.wrap}>
        {OUTLETS.map(({ label, kind, send }) => {
          const name = `${label} ${title}`;
          const deliver = async () => {
            setPressed(name);
            const paper = await make();
            if (paper) await send(paper);
          };
          return (
            <Button
              key={label}
              label={label}
              spokenLabel={name}
              kind={kind}
              busy={task.busy && pressed === name}
              style={layout.grow}
              onPress={() => task.run(deliver, 'Couldn’t make the PDF.')}
            />
          );
        })}
      </View>
    </Block>
  );

  return (
    <Screen
      header={
        <>
          <BackButton />
          <DogHeading dog={dog} title="Export" />
        </>
      }
    >
      <Page>
        {hasPhotos && (
          <SwitchRow
            label="Include photos"
            hint="They go at the end. The card takes only those on vaccine records."
            value={withPhotos}
            onChange={setWithPhotos}
          />
        )}
        {offer(
          'Vaccination card',
          `For a kennel or groomer: each vaccine, when it was given and when it is next due.${carrying(photos?.card)}`,
          () => makeVaccinationCard(dog, withPhotos),
        )}
        {offer(
          'Visit summary',
          `For the vet: weight, allergies, medications and vaccines on page one, then the history of these dates.${carrying(photos?.summary)}`,
          makeSummary,
          <>
            <DateField label="From" max={today} {...form.field('from')} value={from} />
            <DateField label="To" max={today} {...form.field('to')} value={to} />
          </>,
        )}
      </Page>
    </Screen>
  );
}
