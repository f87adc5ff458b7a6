import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useAlbum } from '@/components/shared/photos/usePhotos';
import { editEntry, navigate } from '@/components/shared/routes';
import { memoByValue, Row } from '@/components/ui/Row';
import { Icon, RoundIcon, Text } from '@/components/ui/themed';
import type { LogEntry } from '@/services/journal/log';
import { isOverdue } from '@/utils/agenda/dueText';
import {
  describeCheckIn,
  describeEntry,
  describeSource,
  entryDay,
  isOfNote,
} from '@/utils/agenda/entryText';
import { dotted, formatDay, formatNearDay, plural, spoken } from '@/utils/basics/text';
import { iconOf } from '@/utils/model/careKind';
import type { CheckIn } from '@/utils/model/records';

/** The props of a check-in's row. It stands out if it has a note, a Low rating or diarrhea. */
export function checkInLook(checkIn: CheckIn) {
  const { note } = checkIn;
  const said = describeCheckIn(checkIn);
  return isOfNote(checkIn)
    ? { tone: 'caution' as const, finding: said, details: [], note }
    : { details: [said] };
}

type Props = { entry: LogEntry; startsDay: boolean; showDog: boolean; inFull: boolean };

const styles = StyleSheet.create({
  entry: { paddingTop: 6 },
  alert: { padding: 4 },
  day: { paddingTop: 10, paddingBottom: 6, paddingLeft: 4 },
});

function EntryRowView({ entry, startsDay, showDog, inFull }: Props) {
  const journal = useJournal();
  const { dogs, today } = journal;
  const papers = useAlbum()?.papers.get(entry.record.id);
  const dog = dogs.find(({ id }) => id === entry.record.dogId);
  if (!dog) return null;

  const day = entryDay(entry);
  const named = showDog && dogs.length > 1;
  const { title, detail, due, note } = describeEntry(entry, dog, journal);
  const heading = dotted(title, named && dog.name);
  const source = inFull ? describeSource(entry) : null;
  const photos = entry.kind === 'careRecords' && papers ? plural(papers.length, 'photo') : null;
  const isLapsed = !!entry.nextDue && isOverdue(entry.nextDue, today);
  const look = entry.kind === 'checkIns' ? checkInLook(entry.record) : undefined;
  return (
    <View style={styles.entry}>
      {startsDay && (
        <Text type="label" color="muted" role="heading" style={styles.day}>
          {dotted(day === today && 'Today', formatNearDay(day, today))}
        </Text>
      )}
      <Row
        leading={
          look?.tone ? (
            <View style={styles.alert}>
              <Icon name="alert" color="caution" size={32} />
            </View>
          ) : (
            <RoundIcon
              name={entry.kind === 'careRecords' ? iconOf(entry.record.type) : entry.kind}
            />
          )
        }
        title={heading}
        details={[detail, isLapsed ? null : due, source, photos]}
        {...(isLapsed && { tone: 'overdue', finding: due })}
        note={note}
        wholeNote={inFull}
        {...look}
        trailing={named && <DogAvatar dog={dog} size={32} />}
        spokenLabel={spoken(heading, detail, due, source, photos, note, formatDay(day))}
        onPress={() => navigate(editEntry(entry))}
      />
    </View>
  );
}

export const EntryRow = memoByValue(EntryRowView);
