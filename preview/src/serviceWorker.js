/* eslint-env serviceworker */
/* global APP_FILES */
// A phone always has its code, and keeps the public pictures that it has shown.
// The build puts APP_FILES above this. The API is never cached here.

async function storeApp() {
  await caches.delete('app');
  await (await caches.open('app')).addAll(APP_FILES);
  await self.skipWaiting();
}

async function picture(request) {
  const cache = await caches.open('pictures');
  const kept = await cache.match(request, {ignoreVary: true});
  if (kept) {
    return kept;
  }
  const response = await fetch(request);
  if (response.ok) {
    await cache.put(request, response.clone());
  }
  return response;
}

self.addEventListener('install', event => event.waitUntil(storeApp()));
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  const {request} = event;
  const {pathname} = new URL(request.url);
  if (APP_FILES.includes(pathname)) {
    event.respondWith(
      fetch(request).catch(() => caches.match(pathname, {ignoreVary: true})),
    );
  } else if (
    request.destination === 'image' &&
    pathname.startsWith('/media/')
  ) {
    event.respondWith(picture(request));
  }
});
