// Restores files that would take much memory if they were kept whole, and prints what came of each.
import { inspectBackup, restore } from '@/services/backup/restore';
import { syncReminders } from '@/services/journal/reminders';
import { newPhone, phone, removePhone } from '../fakes/phone';
import { asPickedFile } from './pickedFile';
import { aBackup, aDog, aPrescription, atTimes } from './records';

const dog = aDog();

function withUnknownKeys() {
  const value = `[${'{},'.repeat(1_300_000)}{}]`;
  const keys = Array.from({ length: 24 }, (_, index) => `"k${index}":${value},`);
  return `{${keys.join('')}${JSON.stringify(aBackup({ dogs: [dog] })).slice(1)}`;
}

function withPrescriptions(length) {
  const step = atTimes({ '08:00': '1', '20:00': '1' });
  const prescriptions = Array.from({ length }, (_, index) =>
    aPrescription(dog, `Pill ${index}`, '2020-01-01', [step]),
  );
  return JSON.stringify(aBackup({ dogs: [dog], prescriptions }));
}

async function attempt(text) {
  const { records } = await inspectBackup(asPickedFile(text), () => {});
  await restore();
  await syncReminders();
  return `Restored ${records} records, with ${phone.pending.size} notifications`;
}

async function main() {
  newPhone();
  phone.permission = 'granted';
  for (const make of [
    withUnknownKeys,
    () => withPrescriptions(50_000),
    () => withPrescriptions(5000),
  ])
    console.log(await attempt(make()).catch(({ message }) => message));
  removePhone();
}

void main();
