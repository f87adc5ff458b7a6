import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair } from '@/components/ui/fields/Field';
import { TextField } from '@/components/ui/fields/TextField';
import { layout } from '@/components/ui/theme';
import { USUAL_TIMES } from '@/config/care';
import { withAmounts, withTimesADay } from '@/utils/forms/prescription/stepDraft';
import type { StepProps } from './prescriptionForm';

const COUNTS = USUAL_TIMES.map(({ length }) => ({
  value: length as number,
  label: String(length),
}));

const replaced = (list: string[], index: number, value: string) =>
  list.map((old, at) => (at === index ? value : old));

/** The times of a step at set times, and where they differ, their amounts. */
export function TimesFields({ step, change, status }: StepProps) {
  const { times, amounts, everyDays } = step;
  const { onBlur, ...ofTimes } = status('times');
  return (
    <>
      <ChoiceField
        label="Times a day"
        choices={COUNTS}
        {...ofTimes}
        value={times.length}
        onChange={(count) => change(withTimesADay(step, count))}
      />
      <Pair>
        {times.flatMap((time, index) => [
          <DateField
            key={`time ${index}`}
            label={`Time ${index + 1}`}
            mode="time"
            value={time}
            onBlur={onBlur}
            onChange={(next) => change({ times: replaced(times, index, next) })}
          />,
          amounts && (
            <TextField
              key={`amount ${index}`}
              label={`Amount ${index + 1}`}
              autoCapitalize="none"
              {...(index === 0 && status('amount'))}
              value={amounts[index] ?? ''}
              onChange={(next) => change(withAmounts(replaced(amounts, index, next)))}
            />
          ),
        ])}
      </Pair>
      {everyDays !== null && (
        <TextField
          label="Every how many days"
          hint="2 is every other day."
          inputMode="numeric"
          selectTextOnFocus
          {...status('everyDays', everyDays)}
          value={everyDays}
          onChange={(typed) => change({ everyDays: typed })}
        />
      )}
      <View style={layout.wrap}>
        {amounts ? (
          <Button kind="plain" label="Same amount" onPress={() => change({ amounts: null })} />
        ) : (
          times.length > 1 && (
            <Button
              kind="plain"
              label="Amounts differ"
              onPress={() => change({ amounts: times.map(() => step.amount) })}
            />
          )
        )}
        {everyDays === null && (
          <Button kind="plain" label="Not every day" onPress={() => change({ everyDays: '2' })} />
        )}
      </View>
    </>
  );
}
