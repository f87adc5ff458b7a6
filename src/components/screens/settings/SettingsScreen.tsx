import { Platform } from 'react-native';
import { BackupButton } from '@/components/shared/BackupButton';
import { useJournal } from '@/components/shared/JournalProvider';
import { RemindersBanner } from '@/components/shared/RemindersBanner';
import { RestoreButton } from '@/components/shared/RestoreButton';
import { Section } from '@/components/ui/Block';
import { reportFailure } from '@/components/ui/failures';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { Page, TabScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LEAD_DAYS, MISSED_CARE } from '@/config/choices';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/config/units';
import { saveSettings } from '@/services/journal/settings';
import { asChoices, choicesOf } from '@/utils/basics/choices';
import { formatHour, formatTime } from '@/utils/basics/dates';
import { plural } from '@/utils/basics/text';
import type { Settings } from '@/utils/model/records';
import { LastBackup } from './LastBackup';
import { SystemSettingsLink } from './SystemSettingsLink';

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
            <Text type="detail" color="muted">
              So that reminders keep coming, and on time, turn off “Pause app activity if unused”
              and allow “Alarms &amp; reminders” in the system settings.
            </Text>
          )}
          {Platform.OS === 'ios' && (
            <Text type="detail" color="muted">
              So that reminders come on time, allow this app in each Focus, and choose Immediate
              Delivery if you use Scheduled Summary.
            </Text>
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
          <Text type="detail" color="muted">
            They are only on this phone. A backup is one file with every dog, record and photo: keep
            it somewhere else.
          </Text>
          <LastBackup />
          <BackupButton />
          <RestoreButton />
        </Section>
      </Page>
    </TabScreen>
  );
}
