import { Platform } from 'react-native';
import { BackupButton, useBackupState } from '@/components/shared/backup/BackupButton';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { RemindersBanner, usePermission } from '@/components/shared/reminders/RemindersBanner';
import { Section } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { reportFailure } from '@/components/ui/failures';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { Page, TabScreen } from '@/components/ui/Screen';
import { Hint, Text } from '@/components/ui/Text';
import { LEAD_DAYS, MISSED_CARE } from '@/config/choices';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/config/units';
import { saveSettings } from '@/services/journal/household';
import { asChoices, choicesOf } from '@/utils/basics/collections';
import { formatDay, formatHour, formatTime, toDay } from '@/utils/basics/dates';
import { plural } from '@/utils/basics/text';
import type { Settings } from '@/utils/model/records';

function LastBackup() {
  const state = useBackupState();
  if (!state) return null;
  return (
    <Text type="strong">
      {state.madeAt
        ? `Last backup made ${formatDay(toDay(new Date(state.madeAt)))}`
        : 'No backup on record'}
    </Text>
  );
}

function SystemSettingsLink() {
  const { permission, openSettings } = usePermission();
  if (permission === 'unavailable') return null;
  return <Button kind="plain" label="Open system settings" onPress={openSettings} />;
}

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

  const setting = <Name extends keyof Settings>(name: Name) => ({
    value: settings[name],
    onChange: (value: Settings[Name]) =>
      void saveSettings({ [name]: value }).catch((error) => reportFailure('Couldn’t save.', error)),
  });

  return (
    <TabScreen title="Settings">
      <Page>
        <Section title="Reminders" gap={12}>
          <RemindersBanner />
          <ChoiceField label="Lead time" choices={LEADS} {...setting('leadDays')} />
          <PickerField label="Reminder hour" choices={hours(hour12)} {...setting('reminderHour')} />
          <ChoiceField
            label="Missed care"
            choices={choicesOf(MISSED_CARE)}
            {...setting('missedCare')}
            value={settings.missedCare ?? 'once'}
          />
          {Platform.OS === 'android' && (
            <Hint>
              So that reminders keep coming, and on time, turn off “Pause app activity if unused”
              and allow “Alarms &amp; reminders” in the system settings.
            </Hint>
          )}
          {Platform.OS === 'ios' && (
            <Hint>
              So that reminders come on time, allow this app in each Focus, and choose Immediate
              Delivery if you use Scheduled Summary.
            </Hint>
          )}
          <SystemSettingsLink />
        </Section>
        <Section title="Units" gap={12}>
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
        <Section title="Your records" gap={12}>
          <Hint>
            They are only on this phone. A backup is one file with every dog, record and photo: keep
            it somewhere else.
          </Hint>
          <LastBackup />
          <BackupButton />
          <RestoreButton />
        </Section>
      </Page>
    </TabScreen>
  );
}
