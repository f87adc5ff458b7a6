import type { Form } from '@/components/ui/useForm';
import type { CheckedCare } from '@/utils/forms/care/check';
import type { CareDraft } from '@/utils/forms/care/draft';

/** What each group of the care form's fields is given. */
export type CareFormProps = { form: Form<CareDraft, CheckedCare> };
