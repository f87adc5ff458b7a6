import { useColorScheme } from 'react-native';
import { LIMITS } from '@/config/limits';
import { WEB_FONT } from '@/config/theme';
import type { DateInputProps } from './DateField';
import { useInputStyle } from './Field';

export function DateInput(props: DateInputProps) {
  const { label, value, onChange, onBlur, onClear, error, mode = 'date', min, max } = props;
  const { box, text } = useInputStyle(error);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // A half-typed date reads as empty, and must not pass for one that was cleared.
  function report(input: HTMLInputElement) {
    if (onClear && !input.value && !input.validity.badInput) {
      if (value !== null) onClear();
    } else if (input.value !== value) onChange(input.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={mode === 'date' ? (max ?? `${LIMITS.years.max}-12-31`) : undefined}
      onChange={({ target }) => report(target)}
      onBlur={({ target }) => {
        report(target);
        onBlur?.();
      }}
      style={{
        ...box,
        ...text,
        colorScheme,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: WEB_FONT,
      }}
    />
  );
}
