import { useState } from 'react';

/** For a choice whose kinds have fields of their own. Going back to a kind brings back what it held. */
export function useSetAside<Value extends { by: string }>(current: Value) {
  const [setAside, keep] = useState<Partial<Record<string, Value>>>({});
  return (blank: Value): Value => {
    keep({ ...setAside, [current.by]: current });
    return setAside[blank.by] ?? blank;
  };
}
