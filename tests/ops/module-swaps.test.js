// An upgrade that renames a swapped import would undo the swap without any error.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import ts from 'typescript';
import { swapFor, swaps } from '../../module-swaps.cjs';

const root = path.join(import.meta.dirname, '../..');
const read = (file) => readFileSync(file, 'utf8');
const statementsOf = (file) =>
  ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest).statements;
const namesIn = (list) => (list?.elements ?? []).map((one) => (one.propertyName ?? one.name).text);

/** TypeScript's quick scan finds `require` calls, but not `export * as`. */
const requestsOf = (file) => [
  ...ts.preProcessFile(read(file), true, true).importedFiles.map(({ fileName }) => fileName),
  ...statementsOf(file).flatMap((node) => node.moduleSpecifier?.text ?? []),
];

/** The installed library's files that make an import which the swap takes over. */
function filesSwappedBy(swap) {
  const folder = path.join(root, 'node_modules', swap.library);
  return readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(folder, name))
    .filter((file) => requestsOf(file).some((request) => swapFor(request, file) === swap));
}

const namesImported = (file, request) =>
  statementsOf(file)
    .filter((node) => ts.isImportDeclaration(node) && request.test(node.moduleSpecifier.text))
    .flatMap(({ importClause }) => namesIn(importClause?.namedBindings));

function namesExported(file) {
  const program = ts.createProgram([file], { allowJs: true, noResolve: true, noLib: true });
  const checker = program.getTypeChecker();
  const module = checker.getSymbolAtLocation(program.getSourceFile(file));
  return checker.getExportsOfModule(module).map(({ name }) => name);
}

for (const swap of swaps) {
  test(`${swap.library} still makes the import that is swapped, and gets every name it asks for`, () => {
    const files = filesSwappedBy(swap);
    assert.notEqual(files.length, 0, `No file of ${swap.library} imports ${swap.request}`);

    const given = swap.standIn ? namesExported(path.join(root, swap.standIn)) : [];
    const missing = files
      .flatMap((file) => namesImported(file, swap.request))
      .filter((name) => !given.includes(name));
    assert.deepEqual(missing, []);
  });
}
