import { memo, type FunctionComponent } from 'react';

/**
 * For a row whose props are plain data. Each read makes new objects of the same records, which the
 * React Compiler takes for changes.
 */
export const memoByValue = <Props extends object>(Row: FunctionComponent<Props>) =>
  memo(Row, (before, after) => JSON.stringify(before) === JSON.stringify(after));
