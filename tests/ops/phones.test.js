import assert from 'node:assert/strict';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { emptyPlaces } from '../support/ops/installed-office.js';
import { launch, ROOT } from '../support/ops/program.js';

const emptyPlace = emptyPlaces();

/** Runs Expo's command line in a scratch copy, since prebuild rewrites the project. */
async function expo(args, env, files = {}) {
  const { DATA_DIR: cwd } = await emptyPlace();
  for (const name of ['app.config.js', 'package.json', 'index.js', 'assets']) {
    await cp(ROOT + name, `${cwd}/${name}`, { recursive: true });
  }
  await symlink(`${ROOT}node_modules`, `${cwd}/node_modules`);
  for (const [name, content] of Object.entries(files)) await writeFile(`${cwd}/${name}`, content);
  const program = launch(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    cwd,
    env: { HOME: cwd, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const code = await program.ended;
  return { code, output: program.output, read: (file) => readFile(`${cwd}/${file}`, 'utf8') };
}

async function prebuild(env, files) {
  const project = await expo(['prebuild', '--no-install'], env, files);
  assert.equal(project.code, 0, project.output);
  return project.read;
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const release = await prebuild({
  SERVER_URL: 'https://office.example',
  APP_ID: 'example.office.app',
  EAS_BUILD_PROFILE: 'production',
});

test('the Android app has no background location, microphone, backup or plain http', async () => {
  const manifest = await release(MANIFEST);
  const entries = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(.*?)>/g)];
  const names = (removed) =>
    entries.filter(([, , rest]) => rest.includes('"remove"') === removed).map(([, name]) => name);
  assert.deepEqual(names(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  for (const name of ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'])
    assert.ok(names(true).includes(name), name);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(
    manifest,
    /usesCleartextTraffic="true"|messaging\.default_notification_(?:color|channel)/,
  );
  assert.match(manifest, /android:scheme="owm"/);
  assert.match(
    manifest,
    /android:scheme="https" android:host="office.example" android:path="\/sign-in"/,
  );
  assert.match(await release('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  const gradle = await release('android/app/build.gradle');
  assert.match(gradle, /applicationId 'example.office.app'/);
  assert.doesNotMatch(gradle, /google-services/);
});

test('an Android app that was killed follows the link just tapped, and not the one that first started it', async () => {
  const activity = await release('android/app/src/main/java/example/office/app/MainActivity.kt');
  assert.match(
    activity,
    /class MainActivity[^}]*fun onNewIntent\([^}]*setIntent\(intent\)\s+super/,
  );
  assert.match(
    activity,
    /fun onCreate\([^}]*FROM_HISTORY[^}]*intent\.data = null[^}]*super\.onCreate/,
  );
});

test('the iOS app asks only for camera, photos and location in use, in both languages', async () => {
  const plist = await release('ios/OfficeWorkflow/Info.plist');
  const reasonsIn = (text) => text.match(/NS\w+UsageDescription/g).sort();
  const reasons = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked for, but App Store Connect wants its text.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  // The development launcher's own entry is stripped when a release is compiled.
  assert.deepEqual(
    reasonsIn(plist).filter((key) => key !== 'NSLocalNetworkUsageDescription'),
    reasons,
  );
  assert.doesNotMatch(plist, /UIFileSharingEnabled/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /<string>owm<\/string>/);
  const french = await release('ios/OfficeWorkflow/Supporting/fr.lproj/InfoPlist.strings');
  assert.deepEqual(reasonsIn(french), reasons);
  assert.match(french, /Votre position/);
  assert.match(
    await release('ios/OfficeWorkflow/OfficeWorkflow.entitlements'),
    /applinks:office.example/,
  );
  assert.match(await release('ios/Podfile.properties.json'), /"ios.useFrameworks": "dynamic"/);
});

test('the iOS app takes its kept files out of iCloud backups at each start', async () => {
  const delegate = await release('ios/OfficeWorkflow/AppDelegate.swift');
  const atLaunch = /didFinishLaunchingWithOptions launchOptions(.*?)return super/s.exec(
    delegate,
  )[1];
  assert.match(atLaunch, /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s);
  // AsyncStorage leaves its own folder out, unless this key says otherwise.
  assert.doesNotMatch(await release('ios/OfficeWorkflow/Info.plist'), /AsyncStorageExclude/);
});

test('the iOS app may send in the background, and may not follow its position there', async () => {
  const plist = await release('ios/OfficeWorkflow/Info.plist');
  const listed = (key) =>
    plist.match(new RegExp(`${key}</key>\\s*<array>(.*?)</array>`, 's'))[1].match(/(?<=>)[\w.]+/g);
  assert.deepEqual(listed('UIBackgroundModes').sort(), ['fetch', 'processing']);
  assert.deepEqual(listed('BGTaskSchedulerPermittedIdentifiers'), [
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test("with Google's files, both projects start Firebase", async () => {
  const read = await prebuild(
    { SERVER_URL: 'http://127.0.0.1:3000' },
    {
      'google-services.json': '{"project_info": {"project_id": "made-up"}}',
      'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
    },
  );
  assert.match(await read('android/app/build.gradle'), /com.google.gms.google-services/);
  assert.match(await read('ios/OfficeWorkflow/AppDelegate.swift'), /FirebaseApp.configure\(\)/);
  assert.match(await read('ios/OfficeWorkflow/OfficeWorkflow.entitlements'), /aps-environment/);
  assert.doesNotMatch(await read(MANIFEST), /autoVerify/);
});

test('a release build for a plain-http server is refused', async () => {
  const { code, output } = await expo(['config'], {
    SERVER_URL: 'http://office.example',
    EAS_BUILD_PROFILE: 'preview',
  });
  assert.equal(code, 1);
  assert.match(output, /SERVER_URL: a preview build needs the server's https address/);
});
