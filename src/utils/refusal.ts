/** An error whose message is written for the owner. */
export class Refusal extends Error {}

export const explain = (error: unknown, otherwise: string) =>
  error instanceof Refusal ? error.message : otherwise;
