import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { COMING_UP_DAYS } from '../../../config/limits';
import { formatDay } from '../../../utils/dates';
import { describeDue, groupDue, isOverdue, type DueRecord } from '../../../utils/due';
import { careTitle } from '../../../utils/series';
import { dotted } from '../../../utils/text';
import { DogAvatar } from '../../shared/DogAvatar';
import { useJournal } from '../../shared/JournalProvider';
import { Section } from '../../ui/Block';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';

function DueRow({ record }: { record: DueRecord }) {
  const navigation = useNavigation();
  const { dogs, today } = useJournal();
  const dog = dogs.find(({ id }) => id === record.dogId);
  if (!dog) return null;
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(careTitle(record), describeDue(record.nextDue, today))}
      details={[dotted(dog.name, formatDay(record.nextDue))]}
      tone={isOverdue(record, today) ? 'overdue' : undefined}
      onPress={() => navigation.navigate('EditCare', { dogId: dog.id, last: record })}
    />
  );
}

const rows = (records: DueRecord[]) =>
  records.map((record) => <DueRow key={record.id} record={record} />);

export const DueLists = memo(function DueLists({ due }: { due: DueRecord[] }) {
  const {
    overdue,
    comingUp,
    later: [next],
  } = groupDue(due, useJournal().today);

  if (overdue.length + comingUp.length === 0) {
    const message = next
      ? `Nothing is due in the next ${COMING_UP_DAYS} days. After that: ${careTitle(next)} on ${formatDay(next.nextDue)}.`
      : 'Add a vaccine or a dose, and it will show here when it is next due.';
    return <Notice icon="check" title="All caught up." message={message} />;
  }
  return (
    <>
      {overdue.length > 0 && (
        <Section title="Overdue" color="overdue">
          {rows(overdue)}
        </Section>
      )}
      {comingUp.length > 0 && <Section title="Coming up">{rows(comingUp)}</Section>}
    </>
  );
});
