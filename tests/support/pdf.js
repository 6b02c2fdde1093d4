import { getDocumentProxy } from 'unpdf';

const textOf = ({ items }) =>
  items
    .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
    .join('')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');

/** Reads a PDF back with PDF.js. Every kind of space, and each line's end, is one plain space. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  const overflowing = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const content = await page.getTextContent();
    pages.push(textOf(content));
    const margin = page.view[2] - 50;
    overflowing.push(
      ...content.items.filter(({ transform, width }) => transform[4] + width > margin),
    );
  }
  const { info, metadata } = await pdf.getMetadata();
  const outline = (await pdf.getOutline()) ?? [];
  await pdf.loadingTask.destroy();
  const source = bytes.toString('latin1');
  return {
    pages,
    text: pages.join(' '),
    title: info.Title,
    language: info.Language,
    standard: `PDF/A-${metadata.get('pdfaid:part')}${metadata.get('pdfaid:conformance')}`,
    bookmarks: outline.map(({ title }) => title),
    /** Words that run into the right margin. */
    overflowing: overflowing.map(({ str }) => str),
    photos: source.match(/\/DCTDecode/g)?.length ?? 0,
    pictures: source.match(/\/Subtype \/Image/g)?.length ?? 0,
    fonts: [...new Set(source.match(/(?<=\/FontName \/[A-Z]{6}\+)[\w-]+/g))].sort(),
  };
}
