import { aBackup, aDog, contentsOf } from './records';

/** What a backup holds after this version 2 file is restored. */
export const upgraded = (file) =>
  contentsOf({
    ...aBackup({ ...file, dogs: file.dogs.map(({ photoSha256, ...dog }) => aDog(dog)) }),
    schemaVersion: 3,
    plans: file.plans,
  });
