import { copyFile, writeFile } from 'node:fs/promises';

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

/** Adds to public/ the files that are made rather than kept in git. */
export async function addPublicFiles(): Promise<void> {
  // The QR decoder is served from here, or the camera would fetch it from a CDN.
  await copyFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    'public/zxing_reader.wasm'
  );
  await addManifest();
  await writeIconFont();
}
