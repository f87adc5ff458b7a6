import { DogHeading } from '@/components/shared/dogs/DogAvatar';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import type { DogScreenProps } from '@/components/shared/routes';
import { confirm } from '@/components/ui/dialogs';
import { PickerField } from '@/components/ui/fields/PickerField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/components/ui/useForm';
import { readSchedule } from '@/services/journal/schedule';
import { renameSeries } from '@/services/journal/series';
import { LISTED_VACCINES } from '@/utils/forms/listedCare';
import { checkRename, type RenameDraft } from '@/utils/forms/rename';
import type { Care } from '@/utils/model/care';
import { careTitle, seriesKey } from '@/utils/model/careKind';

const CHOICES = [{ value: null, label: 'A name of its own' }, ...LISTED_VACCINES];

export function RenameSeriesScreen({ dog, series }: DogScreenProps<'RenameSeries'>) {
  const { today } = useJournal();
  const { latest } = series;
  const name = careTitle(latest);
  const initial: RenameDraft = { product: name, listedAs: null };
  const form = useForm(initial, (draft) => checkRename(draft, latest));

  async function save(to: Care) {
    const others = (await readSchedule(dog.id, today)).series.map((one) => one.latest);
    const target = others.find(
      (other) => other.id !== latest.id && seriesKey(other) === seriesKey(to),
    );
    const question = target && {
      title: `Join ${name} to ${careTitle(target)}?`,
      message: 'They become one series, which is due when its latest dose runs out.',
    };
    if (question && !(await confirm(question, 'Join'))) return false;
    await renameSeries(series, to);
    return `Renamed to ${careTitle(to)}`;
  }

  return (
    <FormScreen heading={<DogHeading dog={dog} title="Rename" />} form={form} save={save}>
      <Text>This renames every dose of {name}. Each keeps its dates.</Text>
      {!form.draft.listedAs && (
        <TextField
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field('product')}
        />
      )}
      <PickerField
        label="List it as"
        hint="As a listed vaccine, it keeps its present name as the product."
        choices={CHOICES}
        {...form.field('listedAs')}
      />
    </FormScreen>
  );
}
