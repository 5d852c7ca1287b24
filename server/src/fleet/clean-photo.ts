import { PHOTO_EDGE } from '@dutylane/domain/fleet/issue';
import sharp from 'sharp';
import { invalidField, type Refusal } from '../http/refusal';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_MEGAPIXELS = 64;

// Uploads reach only these three decoders, whatever a file calls itself.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

function notAnImage(): Refusal {
  return invalidField('not_an_image', 'photo', 'That file is not a JPEG, PNG or WebP photo.');
}

/** Re-encodes an upload as an upright JPEG of bounded size. That drops its location and other tags. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw notAnImage();
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(() => Promise.reject(notAnImage()));
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw invalidField(
      'too_many_pixels',
      'photo',
      `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  return image
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => Promise.reject(notAnImage()));
}
