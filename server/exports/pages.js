/** @import { Settings } from '../settings.js' */
/** @import { Order, Page } from './sheet.js' */

/**
 * An export's text, a page at a time, from a thread that lives only as long as the export.
 * @param {Settings} settings
 * @param {Order} order
 * @returns {AsyncGenerator<Page>}
 */
export async function* pagesOf({ databaseUrl, databaseFile }, order) {
  const { Piscina } = await import('piscina');
  const thread = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    name: 'nextPage',
    workerData: { databaseUrl, databaseFile },
    minThreads: 1,
    maxThreads: 1,
    recordTiming: false,
    // Each page is garbage at once, and a larger heap would only hold more of it.
    resourceLimits: { maxYoungGenerationSizeMb: 3, maxOldGenerationSizeMb: 96 },
  });
  try {
    let last;
    do {
      /** @type {Page} */
      const page = await thread.run({ order, last });
      yield page;
      last = page.last;
    } while (last);
  } finally {
    await thread.run(null, { name: 'close' }).finally(() => thread.destroy());
  }
}
