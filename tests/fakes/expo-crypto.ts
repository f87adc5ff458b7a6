import crypto from 'node:crypto';
import type * as Real from 'expo-crypto';

export const CryptoDigestAlgorithm = {
  SHA256: 'SHA-256' satisfies `${Real.CryptoDigestAlgorithm.SHA256}`,
};

export const randomUUID: typeof Real.randomUUID = () => crypto.randomUUID();

export const digestStringAsync: typeof Real.digestStringAsync = async (algorithm, text, options) =>
  crypto
    .createHash(algorithm)
    .update(text)
    .digest(options?.encoding ?? 'hex');
