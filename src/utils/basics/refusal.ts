/** An error whose message is written for the owner. */
export class Refusal extends Error {}
