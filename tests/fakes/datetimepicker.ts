import { Platform } from 'react-native';
import { phone } from './phone';

function show(os, picker) {
  if (Platform.OS !== os) throw new Error(`This way of opening the picker is for ${os}.`);
  if (Number.isNaN(+picker.value)) throw new Error('A date or time must be specified as `value`.');
  phone.datePicker = picker;
}

export default function DateTimePicker(props) {
  show('ios', props);
  return null;
}

export const DateTimePickerAndroid = { open: (options) => show('android', options) };
