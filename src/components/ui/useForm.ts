import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { holdReload } from '@/services/device/timeZone';
import { isSame } from '@/utils/basics/collections';
import type { Checked } from '@/utils/forms/check';

/** A form's draft, and the errors that it is time to show: a field's once it is left, and all on submit. */
export function useForm<Draft extends object, Result extends Checked<unknown>>(
  initial: Draft,
  check: (draft: Draft) => Result,
) {
  const [clean, setClean] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [left, setLeft] = useState<string[]>([]);
  /** The first field in error at the last submit, in a new object each time. */
  const [refused, setRefused] = useState<{ field?: string }>();
  const checked = check(draft);
  const update = (change: Partial<Draft>) => setDraft((before) => ({ ...before, ...change }));

  useEffect(() => holdReload(), []);

  /** For a control whose error is under `name`. Leaving it empty is no error until Save. */
  const status = (name: string, value?: unknown) => ({
    onBlur: () => setLeft((names) => [...names, name]),
    error: refused || (left.includes(name) && value !== '') ? checked.errors[name] : undefined,
    reveal: refused?.field === name ? refused : undefined,
  });

  return {
    draft,
    clean,
    checked,
    edited: (Object.keys(draft) as (keyof Draft)[]).some(
      (name) => !isSame(draft[name], clean[name]),
    ),
    update,
    reset(next: Draft) {
      setClean(next);
      setDraft(next);
    },
    status,
    field: <Name extends keyof Draft & string>(name: Name) => ({
      value: draft[name],
      onChange: (value: Draft[Name]) => setDraft((before) => ({ ...before, [name]: value })),
      ...status(name, draft[name]),
    }),
    /** The checked value, or null after showing what is wrong. */
    submit(): Result['value'] {
      Keyboard.dismiss();
      const { value, errors } = check(draft);
      if (!value)
        setRefused({
          field: [...Object.keys(draft), ...Object.keys(errors)].find((name) => errors[name]),
        });
      return value;
    },
  };
}

export type Form<Draft extends object, Result extends Checked<unknown>> = ReturnType<
  typeof useForm<Draft, Result>
>;
