import type { Form } from '@/components/ui/useForm';
import type { CheckedPrescription } from '@/utils/forms/prescription/check';
import type { PrescriptionDraft } from '@/utils/forms/prescription/draft';
import type { StepDraft, StepErrors } from '@/utils/forms/prescription/stepDraft';

export type PrescriptionFormProps = { form: Form<PrescriptionDraft, CheckedPrescription> };

/** What each group of a step's fields is given. */
export type StepProps = {
  step: StepDraft;
  change: (part: Partial<StepDraft>) => void;
  status: (
    field: keyof StepErrors,
    value?: unknown,
  ) => ReturnType<PrescriptionFormProps['form']['status']>;
};
