import { press } from './browser.js';

const TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' };

/** Presses the button and answers the browser's file dialog with these contents, by file name. */
export async function chooseFiles(page, button, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(
    Object.entries(contents).map(([name, content]) => ({
      name,
      mimeType: TYPES[name.split('.').at(-1)] ?? 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
