import { renameSeries } from '../../../services/journal/plans';
import { readSeries } from '../../../services/journal/series';
import { checkRename, LISTED_CHOICES, type RenameDraft } from '../../../utils/forms/planActions';
import { careTitle, seriesKey, type CareKind } from '../../../utils/model/careKind';
import { DogHeading } from '../../shared/DogHeading';
import { useJournal } from '../../shared/JournalProvider';
import type { DogScreenProps } from '../../shared/routes';
import { confirm } from '../../ui/dialogs';
import { PickerField } from '../../ui/fields/PickerField';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';

export function RenameSeriesScreen({ dog, series }: DogScreenProps<'RenameSeries'>) {
  const { today } = useJournal();
  const name = careTitle(series.latest);
  const initial: RenameDraft = { product: name, listedAs: null };
  const form = useForm(initial, (draft) => checkRename(draft, series));

  async function save(to: CareKind) {
    const all = await readSeries(dog.id, today);
    const target = all.find(({ key }) => key === seriesKey(to) && key !== series.key);
    const question = target && {
      title: `Join ${name} to ${careTitle(target.latest)}?`,
      message: 'They become one series, with all of their doses and one reminder.',
    };
    if (question && !(await confirm(question, 'Join'))) return false;
    await renameSeries(series.plan, to);
    return `Renamed to ${careTitle(to)}`;
  }

  return (
    <FormScreen heading={<DogHeading dog={dog} title="Rename" />} form={form} save={save}>
      <Text>This renames every dose of {name}.</Text>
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
        hint="As listed care, it keeps its present name as the product."
        choices={LISTED_CHOICES}
        {...form.field('listedAs')}
      />
    </FormScreen>
  );
}
