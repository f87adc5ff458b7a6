import { openDatabaseAsync } from 'expo-sqlite';

export const openFile = (name: string) => openDatabaseAsync(name);
