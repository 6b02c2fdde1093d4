// The app's libraries are devDependencies, so that a package installs only what the server needs.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import ts from 'typescript';
import manifest from '../../package.json' with { type: 'json' };
import { WORDS } from '../../server/documents/words.js';
import { emptyPlaces } from '../support/ops/installed-office.js';
import { ROOT } from '../support/ops/program.js';
import { readPdf } from '../support/pdf.js';

/** Not imported, but pinned: their later versions ask for Node 22 or 24. */
const HELD_BACK = ['@firebase/database-compat', '@firebase/database-types', 'light-my-request'];

const RECEIPT = {
  template: 'receipt',
  madeAt: 0,
  content: {
    ...{ language: 'en', title: 'Receipt', subject: 'No. 1', amount: '1', sentence: '', made: '' },
    ...{ facts: [], remarks: [], void: null, agent: { name: 'Agent', title: null } },
    council: { name: 'Council', logoKey: null },
    words: { ...WORDS.en.everyPage, title: 'Receipt' },
  },
};

const run = async (cwd, file, ...args) => (await promisify(execFile)(file, args, { cwd })).stdout;
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

function packagesImportedBy(...folders) {
  const names = folders
    .flatMap((folder) => filesIn(ROOT + folder))
    .filter((file) => file.endsWith('.js'))
    // Fonts are found in their packages, and read as files.
    .map((file) => readFileSync(file, 'utf8').replace(/import\.meta\s*\.resolve/g, 'import'))
    .flatMap((source) => ts.preProcessFile(source, true, true).importedFiles)
    .filter(({ fileName }) => !fileName.startsWith('.') && !isBuiltin(fileName))
    .map(({ fileName }) => /^(?:@[^/]+\/)?[^/]+/.exec(fileName)[0]);
  return [...new Set(names)];
}

test("the package's dependencies are what the server imports, and nothing of the app's", () => {
  assert.deepEqual(
    Object.keys(manifest.dependencies).sort(),
    [...packagesImportedBy('server', 'domain'), ...HELD_BACK].sort(),
  );
});

test('installed from a tarball, with no engine refused', async (t) => {
  const { DATA_DIR: folder } = await emptyPlaces((tidy) => t.after(tidy))();
  await run(ROOT, 'npm', 'pack', '--ignore-scripts', '--pack-destination', folder);
  writeFileSync(`${folder}/package.json`, '{}');
  const flags = ['--legacy-peer-deps', '--engine-strict', '--ignore-scripts', '--no-audit'];
  const tarball = `./${manifest.name}-${manifest.version}.tgz`;
  const { added } = JSON.parse(await run(folder, 'npm', 'install', '--json', ...flags, tarball));
  const sizes = filesIn(`${folder}/node_modules`).map((file) => statSync(file).blocks * 512);
  const megabytes = Math.round(sizes.reduce((sum, size) => sum + size) / 2 ** 20);
  t.diagnostic(`${added} packages, ${megabytes} MB`);

  await t.test('the server loads', () =>
    run(folder, process.execPath, `node_modules/${manifest.name}/server/commands/serve.js`),
  );
  await t.test('it sets a document with its own templates and fonts', async () => {
    const press = `./node_modules/${manifest.name}/server/documents/press/typeset.js`;
    const script = `const { typeset } = await import('${press}');
      process.stdout.write(typeset(${JSON.stringify(RECEIPT)}, new Map()).toString('base64'));`;
    const pdf = await run(folder, process.execPath, '--input-type=module', '--eval', script);
    assert.match((await readPdf(Buffer.from(pdf, 'base64'))).text, /Receipt No\. 1/);
  });
  await t.test('it takes at most 300 MB', () => assert.ok(megabytes <= 300, `${megabytes} MB`));
  await t.test('it brings at most 450 packages', () => assert.ok(added <= 450, added));
});

const NATIVE_CODE = {
  android: (folder) =>
    ['', '.kts'].some((end) => existsSync(`${folder}/android/build.gradle${end}`)),
  ios: (folder) =>
    [folder, `${folder}/ios`]
      .filter((place) => existsSync(place))
      .some((place) => readdirSync(place).some((name) => name.endsWith('.podspec'))),
};

for (const [platform, hasNativeCode] of Object.entries(NATIVE_CODE)) {
  test(`autolinking finds every native module for ${platform}`, async () => {
    // The generated Gradle files and Podfile run these same two commands.
    const ask = (...args) =>
      run(ROOT, process.execPath, 'node_modules/expo/bin/autolinking', ...args, '--json');
    const expo = await ask('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
    const reactNative = await ask('react-native-config', '--platform', platform);
    const linked = [
      ...JSON.parse(expo).modules.map(({ packageName }) => packageName),
      ...Object.keys(JSON.parse(reactNative).dependencies),
    ];

    const native = Object.keys({ ...manifest.dependencies, ...manifest.devDependencies }).filter(
      (name) => name !== 'react-native' && hasNativeCode(`${ROOT}node_modules/${name}`),
    );
    for (const name of ['expo-location', '@react-native-firebase/messaging', 'expo-dev-client']) {
      assert.ok(native.includes(name), name);
    }
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
  });
}
