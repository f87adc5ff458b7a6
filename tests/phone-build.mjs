// Checks what a phone would be given, with neither platform's SDK: the Hermes bundles and the native config.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const expo = (args, env = {}) =>
  execFileSync(process.execPath, ['scripts/expo.mjs', ...args], {
    encoding: 'utf8',
    env: { ...process.env, DEVELOPMENT_BUILD: '', ...env },
  });

const introspect = (env) =>
  JSON.parse(expo(['config', '--type', 'introspect', '--json'], env))._internal.modResults;

/** The permissions in the manifest that are removed at build time, or those that are not. */
const permissions = ({ android }, { removed }) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

for (const platform of ['ios', 'android']) {
  test(`${platform} compiles to Hermes bytecode of at most 4.5 MB`, (t) => {
    const folder = `.cache/bundles/${platform}`;
    expo(['export', '--platform', platform, '--output-dir', folder]);
    const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8'));
    const bundle = readFileSync(`${folder}/${fileMetadata[platform].bundle}`);
    t.diagnostic(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB`);
    assert.equal(bundle.toString('hex', 0, 8), 'c61fbc03c103191f');
    assert.ok(bundle.length <= 4_500_000);
  });
}

test('Android has no network, camera, microphone, storage or backup', () => {
  const config = introspect();
  assert.deepEqual(permissions(config, { removed: false }), ['VIBRATE']);
  // Libraries add these when the manifests are merged, so each must be removed by name.
  for (const name of [
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]) {
    assert.ok(permissions(config, { removed: true }).includes(name), name);
  }
  assert.equal(config.android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS has no push entitlement or background mode, and asks only for photos', () => {
  const { entitlements, infoPlist } = introspect().ios;
  assert.deepEqual(entitlements, {});
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSPhotoLibraryUsageDescription'],
  );
});

test('a development build may reach Metro', () => {
  assert.ok(
    permissions(introspect({ DEVELOPMENT_BUILD: '1' }), { removed: false }).includes('INTERNET'),
  );
});
