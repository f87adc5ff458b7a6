import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Db } from './tables';

/** A statement with more values than this is a batch, whose text changes with its size. */
const MOST_VALUES = 32;

/**
 * Keeps each statement prepared, which saves two of a query's five crossings to native code. The same
 * text must not be run twice at once.
 */
export function keepingStatements(db: SQLiteDatabase) {
  const kept = new Map<string, SQLiteStatement>();

  // A statement that failed gives its error again when it is finalized.
  const drop = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => {});

  // Reading every row lets the statement release its hold on the database.
  async function getAllAsync<T>(sql: string, values: SQLiteBindValue[] = []): Promise<T[]> {
    if (values.length > MOST_VALUES) return db.getAllAsync<T>(sql, values);
    const statement = kept.get(sql) ?? (await db.prepareAsync(sql));
    kept.set(sql, statement);
    try {
      return await (await statement.executeAsync<T>(values)).getAllAsync();
    } catch (error) {
      kept.delete(sql);
      await drop(statement);
      throw error;
    }
  }

  return {
    getAllAsync,
    getFirstAsync: async <T>(sql: string, values?: SQLiteBindValue[]) =>
      (await getAllAsync<T>(sql, values))[0] ?? null,
    runAsync: async (sql: string, values?: SQLiteBindValue[]) =>
      void (await getAllAsync(sql, values)),
    execAsync: (sql: string) => db.execAsync(sql),
    async closeAsync() {
      for (const statement of kept.values()) await drop(statement);
      await db.closeAsync();
    },
  };
}

/** The number that a query of one column and at most one row gives. */
export const selectNumber = async (db: Db, sql: string, ...values: SQLiteBindValue[]) =>
  Object.values((await db.getFirstAsync<Record<string, number>>(sql, values)) ?? {})[0];

export type Connection = ReturnType<typeof keepingStatements>;

export async function transact<T>(db: Connection, work: (db: Connection) => Promise<T>) {
  try {
    await db.execAsync('BEGIN');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
