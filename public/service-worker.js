// Lets the web app open without a network. The page fills the cache (src/device/keep-app-files.web.js)
// with the app's own files only: no answer of the API ever passes through here.

/** On a link that is up and carries nothing, the saved copy waits this long to show. */
const PATIENCE_MS = 400;

/** The server's page comes first if it is prompt, so that a reload picks up a new release. */
async function page(request) {
  const kept = await caches.match('/', { ignoreVary: true });
  const fresh = fetch(request);
  if (!kept) return fresh;
  return Promise.race([
    fresh.then(
      (response) => (response.status < 500 ? response : kept),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept)),
  ]);
}

async function file(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  event.respondWith(request.mode === 'navigate' ? page(request) : file(request));
});
