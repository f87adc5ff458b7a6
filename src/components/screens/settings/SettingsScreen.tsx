import { LEAD_DAYS } from '../../../config/choices';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '../../../config/units';
import { saveSettings } from '../../../services/journal/settings';
import { asChoices } from '../../../utils/choices';
import { formatHour } from '../../../utils/dates';
import type { Settings } from '../../../utils/records';
import { plural } from '../../../utils/text';
import { BackupButton } from '../../shared/BackupButton';
import { RestoreButton } from '../../shared/RestoreButton';
import { useJournal } from '../../shared/JournalProvider';
import { RemindersBanner } from '../../shared/RemindersBanner';
import { SystemSettingsLink } from './SystemSettingsLink';
import { Section } from '../../ui/Block';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { PickerField } from '../../ui/fields/PickerField';
import { Page, TabScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { reportFailure } from '../../ui/failures';

const LEADS = LEAD_DAYS.map((value) => ({
  value,
  label: value ? plural(value, 'day') : 'Same day',
}));
const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: formatHour(value) }));

export function SettingsScreen() {
  const { settings } = useJournal();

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
          <PickerField label="Reminder hour" choices={HOURS} {...setting('reminderHour')} />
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
          <BackupButton />
          <RestoreButton />
        </Section>
      </Page>
    </TabScreen>
  );
}
