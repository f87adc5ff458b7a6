import { useDeferredValue, type ReactNode } from 'react';

/** Draws what starts out of sight just after the rest, so that its screen opens sooner. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;
