import { LIMITS } from '@tonight/rules/limits';
import sharp from 'sharp';

import { invalid } from '../platform/refusal.js';

const FULL_SIDE = 1440;
const THUMBNAIL = { width: 420, height: 546 };

// Photos come from strangers, so only the decoders for photo formats are left on. SVG and the like are not.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);

function whyUnreadable(bytes, error) {
  if (/^ftyp(hei|hev|mif1|msf1)/.test(bytes.toString('latin1', 4, 12))) {
    return 'This photo is in HEIC format. Save it as a JPEG, then add it again.';
  }
  if (error.message.includes('pixel limit')) return `A photo can have up to ${LIMITS.photoPixels / 1e6} megapixels.`;
  if (error.message.includes('unsupported image format')) return "This file isn't a JPEG, PNG, WebP or GIF photo.";
  return 'This photo is damaged or cut off. Try another.';
}

/** The full photo and its thumbnail, upright. Encoding anew is what drops the metadata, position included. */
export async function preparePhoto(bytes) {
  try {
    const full = await sharp(bytes, { autoOrient: true, limitInputPixels: LIMITS.photoPixels, failOn: 'error' })
      .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82, progressive: true })
      .toBuffer();
    const thumbnail = await sharp(full)
      .resize({ ...THUMBNAIL, fit: 'outside', withoutEnlargement: true })
      .webp({ quality: 72, effort: 2 })
      .toBuffer();
    return { full, thumbnail };
  } catch (error) {
    throw invalid(whyUnreadable(bytes, error), 'file');
  }
}
