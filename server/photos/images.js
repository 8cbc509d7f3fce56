import sharp from 'sharp';
import { MAX_PHOTO_PIXELS } from '../../domain/fieldLimits.js';
import { Problem } from '../http/Problem.js';

const STORED_SIDE = 2048;
const THUMBNAIL_SIDE = 320;

// JPEG, PNG and WebP. No other of sharp's decoders, SVG's above all, sees an upload.
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const notAnImage = () => new Problem(422, 'not_an_image');
const refuse = () => Promise.reject(notAnImage());

const asJpeg = (image, side) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

/** An upload as an upright JPEG with no metadata, and its thumbnail. */
export const preparePhoto = async upload => {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) throw notAnImage();
  // Some cameras write harmless oddities, which count as warnings.
  const source = sharp(upload, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const { width, height } = await source.metadata().catch(refuse);
  if (width * height > MAX_PHOTO_PIXELS)
    throw new Problem(413, 'too_large', { wording: 'too_many_pixels' });
  const image = await asJpeg(source, STORED_SIDE).catch(refuse);
  return { image, thumbnail: await asJpeg(sharp(image), THUMBNAIL_SIDE) };
};
