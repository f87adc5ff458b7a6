import * as fc from 'fast-check';

/** A seeded part of a scope that takes minutes to go through. `WHOLE=1` takes all of it. */
export const partOf = (cases, count) =>
  process.env.WHOLE || cases.length <= count
    ? cases
    : fc.sample(fc.shuffledSubarray(cases, { minLength: count, maxLength: count }), 1)[0];

/** In milliseconds. */
export const PATIENCE = process.env.WHOLE ? 3_600_000 : undefined;
