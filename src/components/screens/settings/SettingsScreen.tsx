import { Platform } from 'react-native';
import { BackupButton } from '@/components/shared/backup/BackupButton';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { useBackupState } from '@/components/shared/backup/useBackupState';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { RemindersBanner, usePermission } from '@/components/shared/reminders/RemindersBanner';
import { Section } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ChoiceField, PickerField } from '@/components/ui/fields/choices';
import { Page, TabScreen } from '@/components/ui/Screen';
import { reportFailure } from '@/components/ui/tasks';
import { Hint, Text } from '@/components/ui/themed';
import { LEAD_DAYS, MISSED_CARE } from '@/config/choices';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/config/units';
import { saveSettings } from '@/services/journal/household';
import type { BackupState } from '@/utils/backup/nudge';
import { asChoices, choicesOf } from '@/utils/basics/collections';
import { toDay } from '@/utils/basics/dates';
import { formatDay, formatHour, formatTime, plural } from '@/utils/basics/text';
import type { Settings } from '@/utils/model/records';

const describeBackup = ({ madeAt }: BackupState) =>
  madeAt ? `Last backup made ${formatDay(toDay(new Date(madeAt)))}` : 'No backup on record';

const ADVICE = Platform.select({
  android:
    'So that reminders keep coming, and on time, turn off “Pause app activity if unused” and allow “Alarms & reminders” in the system settings.',
  ios: 'So that reminders come on time, allow this app in each Focus, and choose Immediate Delivery if you use Scheduled Summary.',
});

const LEADS = LEAD_DAYS.map((value) => ({
  value,
  label: value ? plural(value, 'day') : 'Same day',
}));
const hours = (hour12: boolean) =>
  Array.from({ length: 24 }, (_, value) => ({
    value,
    label: formatTime(formatHour(value), hour12),
  }));

export function SettingsScreen() {
  const { settings, hour12 } = useJournal();
  const { permission, openSettings } = usePermission();
  const backup = useBackupState();

  const setting = <Name extends keyof Settings>(name: Name) => ({
    value: settings[name],
    onChange: (value: Settings[Name]) =>
      void saveSettings({ [name]: value }).catch((error) => reportFailure('Couldn’t save.', error)),
  });

  return (
    <TabScreen title="Settings">
      <Page>
        <Section title="Reminders">
          <RemindersBanner />
          <ChoiceField label="Lead time" choices={LEADS} {...setting('leadDays')} />
          <PickerField label="Reminder hour" choices={hours(hour12)} {...setting('reminderHour')} />
          <ChoiceField
            label="Missed care"
            choices={choicesOf(MISSED_CARE)}
            {...setting('missedCare')}
            value={settings.missedCare ?? 'once'}
          />
          {ADVICE && <Hint>{ADVICE}</Hint>}
          {permission !== 'unavailable' && (
            <Button kind="plain" label="Open system settings" onPress={openSettings} />
          )}
        </Section>
        <Section title="Units">
          <ChoiceField
            label="Weight unit"
            choices={asChoices(WEIGHT_UNITS)}
            {...setting('weightUnit')}
          />
          <ChoiceField
            label="Distance unit"
            choices={asChoices(DISTANCE_UNITS)}
            {...setting('distanceUnit')}
          />
        </Section>
        <Section title="Your records">
          <Hint>
            They are only on this phone. A backup is one file with every dog, record and photo: keep
            it somewhere else.
          </Hint>
          {backup && <Text type="strong">{describeBackup(backup)}</Text>}
          <BackupButton kind="filled" />
          <RestoreButton />
        </Section>
      </Page>
    </TabScreen>
  );
}
