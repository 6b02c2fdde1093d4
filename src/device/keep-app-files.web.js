const BUNDLED_FILE = /^\/(?:_expo|assets)\//;
const SCRIPT = /\/_expo\/[^"]+\.js/g;

/** Keeps the page and the files that it loaded, so that a reload works without a network. */
export async function keepAppFiles() {
  // Browsers offer this on https and on the machine's own address only.
  if (__DEV__ || !window.isSecureContext) return;
  await navigator.serviceWorker.register('/service-worker.js');

  const files = performance
    .getEntriesByType('resource')
    .map(({ name }) => new URL(name).pathname)
    .filter((path) => BUNDLED_FILE.test(path));
  const page = await fetch('/');
  const html = await page.clone().text();
  // After an upgrade of the server, its page names scripts that this tab has not loaded. They are
  // kept too: on a slow link, the next start opens the kept page without waiting for the server's.
  const scripts = html.match(SCRIPT) ?? [];
  if (scripts.length === 0) return;

  const cache = await caches.open('app');
  const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  const wanted = [...new Set([...files, ...scripts])];
  await cache.addAll(wanted.filter((path) => !kept.includes(path)));
  await cache.put('/', page);
  const outdated = kept.filter((path) => path.endsWith('.js') && !wanted.includes(path));
  await Promise.all(outdated.map((path) => cache.delete(path)));
}
