// Adds a service worker to the output of `expo export --platform web`.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

// Workbox's default of 2 MiB would leave out the main bundle.
const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory || !existsSync(path.join(exportDirectory, 'index.html'))) {
  console.error('Usage: buildServiceWorker.mjs DIRECTORY (a web export that contains index.html)');
  process.exit(2);
}

// There are no runtime caching rules, so API requests always go to the network.
const { count, size, warnings } = await generateSW({
  swDest: path.join(exportDirectory, 'service-worker.js'),
  globDirectory: exportDirectory,
  globPatterns: ['**/*'],
  // Replaces the default, which ignores the fonts and WebAssembly under assets/node_modules/.
  globIgnores: ['**/*.map', 'metadata.json', '_expo/static/js/{android,ios}/**'],
  maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
  // A file with a content hash in its name can be precached from the HTTP cache.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  cleanupOutdatedCaches: true,
  // The first visit can then load its lazy chunks offline without a reload.
  clientsClaim: true,
  // Activation deletes the previous release's chunks, so a new release waits for the user.
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});

// A warning means that a file was left out, and the app would break offline.
if (warnings.length > 0) {
  console.error(warnings.join('\n'));
  process.exit(1);
}
console.log(`The service worker precaches ${count} files (${Math.round(size / 1000)} kB).`);
