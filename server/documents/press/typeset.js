/** @import { Picture } from './pictures.js' */
/** @import { Order } from './process.js' */
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { FONTS, printable } from './fonts.js';

/** Typst can read nothing outside this folder. */
const TEMPLATES = fileURLToPath(new URL('../templates', import.meta.url));

/** Tags help screen readers, and make a long statement ten times as large. */
const MAX_TAGGED_PAGES = 20;

const compiler = NodeCompiler.create({ workspace: TEMPLATES, fontArgs: [{ fontBlobs: FONTS }] });

/**
 * The content reaches the template as JSON, so nothing in it is ever read as markup.
 * @type {(order: Order, pictures: Map<string, Picture>) => Buffer}
 */
export function typeset({ template, content, madeAt }, pictures) {
  const sizes = [...pictures].map(([key, { width, height }]) => [key, { width, height }]);
  const inputs = {
    content: JSON.stringify(content, (_name, value) =>
      typeof value === 'string' ? printable(value) : value,
    ),
    pictures: JSON.stringify(Object.fromEntries(sizes)),
  };
  try {
    for (const [key, { bytes }] of pictures) compiler.mapShadow(path.join(TEMPLATES, key), bytes);
    const mainFilePath = path.join(TEMPLATES, `${template}.typ`);
    const compiled = compiler.compile({ mainFilePath, inputs });
    if (!compiled.result) throw new Error(compiled.takeError()?.shortDiagnostics[0]?.message);
    // Writing the file can then use the memory that the layout took.
    compiler.evictCache(0);
    const creationTimestamp = Math.floor(madeAt / 1000);
    const pdfTags = compiled.result.numOfPages <= MAX_TAGGED_PAGES;
    return compiler.pdf(compiled.result, { pdfStandard: 'a-2b', pdfTags, creationTimestamp });
  } finally {
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}
