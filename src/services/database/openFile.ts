import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

export const openFile = (name: string) => openDatabaseAsync(name);

/** Without this, a phone's SQLite would hold a copy of the whole journal in memory to rewrite it. */
export const TEMPORARY_FILES = `PRAGMA temp_store = FILE; PRAGMA temp_store_directory = '${defaultDatabaseDirectory}';`;
