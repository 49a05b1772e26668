import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { generateSW } from 'workbox-build';
import { EXPO } from './expo';
import { writeMapAssets } from './map-assets';

const root = join(import.meta.dirname, '..');
const finished = join(root, 'dist/web');
// Built beside the last build, so that a failed one leaves it whole.
const out = join(root, 'dist/web-next');

const PDF_IMAGES = 'pdfjs-dist/legacy/web/images';
const noteIcons = readdirSync(join(root, 'node_modules', PDF_IMAGES))
  .filter((name) => name.startsWith('annotation-'))
  .map((name) => [`pdf-images/${name}`, `${PDF_IMAGES}/${name}`] as const);

/** Files that libraries load by address. They would otherwise come from a foreign host. */
const VENDOR = {
  'pdf.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdf_viewer.mjs': 'pdfjs-dist/legacy/web/pdf_viewer.mjs',
  'pdf_viewer.css': 'pdfjs-dist/legacy/web/pdf_viewer.css',
  'pdf-wasm': 'pdfjs-dist/wasm',
  'pdf-fonts': 'pdfjs-dist/standard_fonts',
  ...Object.fromEntries(noteIcons),
  'zxing_reader.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
};

function exportApp() {
  execFileSync(process.execPath, [EXPO.cli, 'export', '-p', 'web'], EXPO.options);
  rmSync(out, { recursive: true, force: true });
  mkdirSync(join(root, 'dist'), { recursive: true });
  renameSync(join(root, 'frontend/dist'), out);
}

/**
 * Expo gathers what any two screens share in one chunk, and has the page load it at once. Signing in
 * needs none of it, so the page only names it, for `providers/chunk-loader.ts`.
 */
function deferSharedChunk() {
  const page = join(out, 'index.html');
  const html = readFileSync(page, 'utf8');
  const [tag, path] = /<script src="([^"]*__common[^"]*)"[^>]*><\/script>/.exec(html) ?? [];
  if (!tag) throw new Error('The page has no shared chunk.');
  writeFileSync(page, html.replace(tag, '').replace('<body', `<body data-shared-chunk="${path}"`));
}

/** The sizes that `manifest.webmanifest` names. */
async function writeIcons() {
  const icon = await loadImage(join(root, 'frontend/assets/icon.png'));
  for (const px of [192, 512]) {
    const canvas = createCanvas(px, px);
    Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }).drawImage(
      icon,
      0,
      0,
      px,
      px,
    );
    writeFileSync(join(out, `icon-${px}.png`), await canvas.encode('png'));
  }
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: out,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, which Expo files under node_modules.
    globIgnores: [],
    swDest: join(out, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    maximumFileSizeToCacheInBytes: 20_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A new version waits until all tabs are closed, so it never changes under a running trip.
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(path: string) {
  const bytes = readFileSync(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
  writeFileSync(`${path}.gz`, await promisify(gzip)(bytes));
}

console.log('Building the website…');
exportApp();
deferSharedChunk();
await writeIcons();
for (const [name, source] of Object.entries(VENDOR)) {
  cpSync(join(root, 'node_modules', source), join(out, 'vendor', name), { recursive: true });
}
await writeMapAssets(out);
await writeServiceWorker();
await Promise.all(
  readdirSync(out, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(m?js|css|html|ttf|wasm|pbf)$/.test(name))
    .map((name) => compress(join(out, name))),
);
rmSync(finished, { recursive: true, force: true });
renameSync(out, finished);
