// Checks what a phone would be given, with neither platform's SDK: the Hermes bundles and the native config.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

const expo = (args, env = {}) =>
  execFileSync(process.execPath, ['scripts/expo.mjs', ...args], {
    encoding: 'utf8',
    env: { ...process.env, DEVELOPMENT_BUILD: '', ...env },
  });

/** Works in a bare copy of the project: Expo would start from `ios/` and `android/` if they were there. */
function introspect(env) {
  const project = mkdtempSync(path.join(tmpdir(), 'dog-journal-config-'));
  try {
    for (const file of ['app.config.ts', 'package.json'])
      copyFileSync(file, path.join(project, file));
    for (const folder of ['assets', 'node_modules'])
      symlinkSync(path.resolve(folder), path.join(project, folder), 'junction');
    const config = expo(['config', project, '--type', 'introspect', '--json'], env);
    return JSON.parse(config)._internal.modResults;
  } finally {
    rmSync(project, { recursive: true });
  }
}

/** The permissions in the manifest that are removed at build time, or those that are not. */
const permissions = ({ android }, { removed }) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

for (const platform of ['ios', 'android']) {
  test(`${platform} compiles to Hermes bytecode of at most 4.4 MB`, (t) => {
    const folder = `.cache/bundles/${platform}`;
    expo(['export', '--platform', platform, '--output-dir', folder]);
    const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8'));
    const bundle = readFileSync(`${folder}/${fileMetadata[platform].bundle}`);
    t.diagnostic(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB`);
    assert.equal(bundle.toString('hex', 0, 8), 'c61fbc03c103191f');
    assert.ok(bundle.length <= 4_400_000);
  });
}

test('Android has no network, camera, microphone, storage or backup', () => {
  const config = introspect();
  assert.deepEqual(permissions(config, { removed: false }).sort(), [
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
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
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
});

test('a right-to-left locale doesn’t mirror the app', () => {
  const { android, ios } = introspect();
  assert.equal(android.manifest.manifest.application[0].$['android:supportsRtl'], 'false');
  assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);
});

test('the iOS project is generated from a template with the scene life cycle', () => {
  const member = ['node_modules/expo/template.tgz', 'package/ios/HelloWorld/Info.plist'];
  const template = execFileSync('tar', ['-xzOf', ...member], { encoding: 'utf8' });
  assert.match(template, /<key>UISceneDelegateClassName<\/key>\s*<string>.*SceneDelegate</);
  // The configuration is laid over the template, and must leave that part alone.
  assert.equal(introspect().ios.infoPlist.UIApplicationSceneManifest, undefined);
});

test('the fakes have the types of the libraries that they stand in for', () => {
  const tsc = ['node_modules/typescript/bin/tsc', '--project', 'tests/fakes'];
  const { status, stdout } = spawnSync(process.execPath, tsc, { encoding: 'utf8' });
  assert.equal(status, 0, stdout);
});

test('a development build may reach Metro', () => {
  assert.ok(
    permissions(introspect({ DEVELOPMENT_BUILD: '1' }), { removed: false }).includes('INTERNET'),
  );
});
