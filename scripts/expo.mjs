// Runs the Expo CLI with no network and no telemetry, in any shell.
import { createRequire } from 'node:module';

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
createRequire(import.meta.url)('expo/bin/cli');
