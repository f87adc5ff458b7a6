import type * as Real from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { phone } from './phone';

function show(
  os: string,
  picker: Pick<Real.IOSNativeProps, 'value' | 'minimumDate' | 'maximumDate'>,
) {
  const { value, minimumDate, maximumDate } = picker;
  if (Platform.OS !== os) throw new Error(`This way of opening the picker is for ${os}.`);
  if (Number.isNaN(+value)) throw new Error('A date or time must be specified as `value`.');
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    throw new Error('minimumDate is after maximumDate.');
  }
  phone.datePicker = picker;
}

const DateTimePicker: typeof Real.default = (props) => {
  show('ios', props);
  return null;
};
export default DateTimePicker;

export const DateTimePickerAndroid: Pick<typeof Real.DateTimePickerAndroid, 'open'> = {
  open: (options) => show('android', options),
};
