import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform } from 'react-native';
import { raiseTapShield } from '@/components/ui/TapShield';
import { currentDay, usesHour12 } from '@/services/device/clock';
import { toDay, toMoment, toTime } from '@/utils/basics/dates';
import { formatDay, formatTime } from '@/utils/basics/text';
import type { DateInputProps } from './DateField';
import { askWithWheel, PickerButton } from './wheel';

export function DateInput(props: DateInputProps) {
  const { label, value, onChange, onBlur, mode = 'date', min, max } = props;
  const isDate = mode === 'date';

  function choose(moment: Date | undefined) {
    if (!moment) return;
    const chosen = isDate ? toDay(moment) : toTime(moment);
    if (chosen !== value) onChange(chosen);
    onBlur?.();
  }

  function open() {
    const today = currentDay();
    const start = isDate
      ? toMoment(value ?? (min && min > today ? min : today))
      : toMoment(today, value ?? undefined);
    const options = {
      mode,
      minimumDate: min ? toMoment(min, '00:00') : undefined,
      maximumDate: max ? toMoment(max, '23:59') : undefined,
    };
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      DateTimePickerAndroid.open({
        ...options,
        value: start,
        is24Hour: !usesHour12(),
        onValueChange: (_, moment) => {
          raiseTapShield();
          choose(moment);
        },
        onDismiss: raiseTapShield,
      });
    } else {
      void askWithWheel(label, start, (moment, turn) => (
        <DateTimePicker
          {...options}
          display="spinner"
          value={moment}
          onValueChange={(_, next) => turn(next)}
          style={{ alignSelf: 'center' }}
        />
      )).then(choose);
    }
  }

  const text = !value ? 'Not set' : isDate ? formatDay(value) : formatTime(value, usesHour12());
  return (
    <PickerButton {...props} text={text} icon={isDate ? 'calendar' : 'clock'} onPress={open} />
  );
}
