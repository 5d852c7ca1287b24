import sharp, { type Sharp } from 'sharp';

/** A JPEG of one colour. `toBuffer` gives its bytes. */
export function plainPicture({ width = 40, height = 30, background = 'red' } = {}): Sharp {
  return sharp({ create: { width, height, background, channels: 3 } }).jpeg();
}
