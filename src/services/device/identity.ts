import { randomUUID } from 'expo-crypto';

export const newIdentity = () => ({ id: randomUUID(), createdAt: new Date().toISOString() });
