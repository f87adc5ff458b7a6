import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const newIdentity = () => ({ id: randomUUID(), createdAt: new Date().toISOString() });

/** The SHA-256 of a photo's base64 text, in hex. */
export const photoDigest = (base64: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, base64);
