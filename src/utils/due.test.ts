import { describeDue, groupDue } from './due';

test('overdue ends yesterday, and coming up runs from today through day 30', () => {
  const due = ['2027-01-04', '2027-01-05', '2027-02-04', '2027-02-05'].map((nextDue) => ({
    nextDue,
  }));
  expect(groupDue(due, '2027-01-05')).toEqual({
    overdue: [due[0]],
    comingUp: [due[1], due[2]],
    later: [due[3]],
  });
  expect(due.map(({ nextDue }) => describeDue(nextDue, '2027-01-04'))).toEqual([
    'due today',
    'due tomorrow',
    'due in 31 days',
    'due in 32 days',
  ]);
});
