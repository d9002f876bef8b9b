import { createValidationError, DomainError } from '@throughline/domain/errors';
import { MAX_IMAGE_PIXELS } from '@throughline/domain/limits';
import sharp from 'sharp';

export const IMAGE_CONTENT_TYPE = 'image/jpeg';
const MAX_STORED_DIMENSION = 2048;
/** The signatures of JPEG, PNG and WebP in hex. No other decoder, such as that of SVG, receives an upload. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

function throwDecodingError(): never {
  throw createValidationError({ file: 'This image is damaged or incomplete' });
}

/** Returns `upload` as an upright JPEG without metadata. Throws a DomainError unless it is a complete photo. */
export async function reencodeImage(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw createValidationError({ file: 'Choose a JPEG, PNG or WebP image' });
  }
  // Reading the header decodes no pixels.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new DomainError(
      'payload_too_large',
      `file is ${width} x ${height} pixels: the limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels`,
      { limit: MAX_IMAGE_PIXELS },
    );
  }
  return sharp(upload, { autoOrient: true })
    .resize(MAX_STORED_DIMENSION, MAX_STORED_DIMENSION, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwDecodingError);
}
