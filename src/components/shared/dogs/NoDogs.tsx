import type { ReactNode } from 'react';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { navigate } from '@/components/shared/routes';
import { Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';

const NONE = {
  title: 'Add your first dog.',
  message: 'A name is enough to start. The rest can wait.',
};

const ALL_ARCHIVED = {
  title: 'No reminders for now',
  message: 'Archived dogs are kept under Dogs, with all of their records.',
};

/** Stands in for a screen's content while no dog is active. */
export function NoDogs({ children }: { children?: ReactNode }) {
  const { dogs } = useJournal();
  return (
    <Notice icon="paw" {...(dogs.length === 0 ? NONE : ALL_ARCHIVED)}>
      <Button kind="filled" label="Add Dog" icon="add" onPress={() => navigate(['AddDog', {}])} />
      {dogs.length === 0 && children}
    </Notice>
  );
}
