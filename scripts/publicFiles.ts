import { copyFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { PALETTES } from '../src/theme/tokens';
import { writeIconFont } from './iconFont';

const { brandDeep, page } = PALETTES.light;

/** Lets a browser add Quorate to the home screen. */
async function addManifest(): Promise<void> {
  const icons = [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `/icons/${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    }))
  );
  const manifest = {
    name: 'Quorate',
    short_name: 'Quorate',
    start_url: '/',
    display: 'standalone',
    theme_color: brandDeep,
    background_color: page,
    icons,
  };
  await writeFile('public/manifest.webmanifest', JSON.stringify(manifest));
}

/** Serves barcode-detector's own version of the decoder, which it would fetch from a CDN. */
async function addQrDecoder(): Promise<void> {
  const requireFromDetector = createRequire(require.resolve('barcode-detector'));
  const decoderPath = requireFromDetector.resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(decoderPath, 'public/zxing_reader.wasm');
}

/** Adds to public/ the files that are made rather than kept in git. */
export async function addPublicFiles(): Promise<void> {
  await addQrDecoder();
  await addManifest();
  await writeIconFont();
}
