export type Choice<T> = { value: T; label: string };

export const keysOf = <K extends string>(table: Record<K, unknown>) => Object.keys(table) as K[];

/** The entries of a table in config, as the choices of a field. */
export const choicesOf = <K extends string>(
  table: Record<K, string | { label: string }>,
): Choice<K>[] =>
  keysOf(table).map((value) => {
    const entry: string | { label: string } = table[value];
    return { value, label: typeof entry === 'string' ? entry : entry.label };
  });

/** Values that are their own labels. */
export const asChoices = <T extends string>(values: readonly T[]): Choice<T>[] =>
  values.map((value) => ({ value, label: value }));

/** The items under their keys, both in the order met. No group is empty. */
export function groupsOf<T>(items: Iterable<T>, keyOf: (item: T) => string) {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** For plain data whose keys are in the same order. */
export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** For `sort`: in the order of a text that is made from each item. */
export const byText =
  <T>(textOf: (item: T) => string) =>
  (a: T, b: T) => {
    const [first, second] = [textOf(a), textOf(b)];
    return first < second ? -1 : +(first > second);
  };
