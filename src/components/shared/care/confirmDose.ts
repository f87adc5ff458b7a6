import { confirm } from '@/components/ui/dialogs';
import { currentTime, usesHour12 } from '@/services/device/clock';
import { questionAbout } from '@/utils/agenda/doseText';
import type { Dose } from '@/utils/model/care';
import type { Doubt } from '@/utils/prescriptions/guard';

/** Asks the guard's question, for Done, a line and the form alike. */
export function confirmDose({ dose, doubts }: { dose: Dose; doubts: Doubt[] }): Promise<boolean> {
  const now = { ...currentTime(), hour12: usesHour12() };
  return confirm({ ...questionAbout(dose, doubts, now), isOpen: true }, 'Log it');
}
