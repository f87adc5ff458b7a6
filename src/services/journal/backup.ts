import { BATCH_SIZE } from '../../config/limits';
import { BACKUP_HEADER, checkBackupSize } from '../../utils/backupFile';
import { keysOf } from '../../utils/choices';
import { currentDay } from '../device/clock';
import { read, type Db } from '../database/connection';
import { entryTables, plansTable, type Row } from '../database/tables';
import { selectDogs, selectPhoto } from './dogs';
import { shareJson } from '../device/files';
import { selectSettings } from './settings';

/** Is told the share of the work that is done, from 0 to 1. */
export type Progress = (share: number) => void;

export type JournalSize = { dogs: number; records: number };

export async function selectJournalSize(db: Db): Promise<JournalSize> {
  const counts = keysOf(entryTables).map((kind) => `(SELECT count(*) FROM ${kind})`);
  const size = await db.getFirstAsync<JournalSize>(
    `SELECT count(*) AS dogs, ${counts.join(' + ')} AS records FROM dogs`,
  );
  return size as JournalSize; // An aggregate always gives one row.
}

/** The text of a backup, a dog or a batch of entries at a time, in the order of entry. */
async function writeJournal(db: Db, emit: (text: string, records?: number) => void): Promise<void> {
  const head = {
    ...BACKUP_HEADER,
    exportedAt: new Date().toISOString(),
    settings: await selectSettings(db),
    plans: await plansTable.select(db, 'ORDER BY seq'),
  };
  emit(`${JSON.stringify(head).slice(0, -1)},"dogs":[`);
  for (const [index, dog] of (await selectDogs(db)).entries()) {
    emit(
      (index ? ',' : '') + JSON.stringify({ ...dog, photoBase64: await selectPhoto(db, dog.id) }),
      1,
    );
  }
  for (const kind of keysOf(entryTables)) {
    const { fields, fromRow } = entryTables[kind];
    emit(`],"${kind}":[`);
    for (let after = 0; ;) {
      const rows = await db.getAllAsync<Row & { seq: number }>(
        `SELECT seq, ${fields.join()} FROM ${kind} WHERE seq > ? ORDER BY seq LIMIT ?`,
        [after, BATCH_SIZE],
      );
      const last = rows.at(-1);
      if (!last) break;
      emit(
        (after ? ',' : '') + JSON.stringify(rows.map((row) => fromRow(row))).slice(1, -1),
        rows.length,
      );
      after = last.seq;
    }
  }
  emit(']}');
}

/** Writes the whole journal to a file and offers it for sharing. One too large to restore is refused. */
export async function backUp(progress: Progress): Promise<void> {
  const encoder = new TextEncoder();
  const parts: Uint8Array<ArrayBuffer>[] = [];
  await read(async (db) => {
    const { dogs, records } = await selectJournalSize(db);
    let [bytes, done] = [0, 0];
    await writeJournal(db, (text, count = 0) => {
      const part = encoder.encode(text);
      checkBackupSize((bytes += part.length));
      parts.push(part);
      if (count > 0) progress((done += count) / (dogs + records));
    });
  });
  await shareJson(`dog-journal-backup-${currentDay()}.json`, parts);
}
