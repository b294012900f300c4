import sharp from 'sharp';

// The pixel width of a common phone screen.
const IMAGE_SIZE = {width: 1080, height: 1080, fit: 'inside'};
// Covers a 64 dp row at 3x, and a 128 dp card.
const THUMBNAIL_SIZE = {width: 384, height: 288, fit: 'cover'};
const JPEG_OPTIONS = {quality: 55, mozjpeg: true};

// sharp converts to sRGB and writes no metadata, so no GPS position or camera id is published.
function encodeJpeg(filePath, size) {
  return sharp(filePath)
    .autoOrient()
    .resize({...size, withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

/** Resolves to the JPEG buffers `{image, thumbnail}`; rejects when the file is not a whole image. */
export async function resizePhoto(filePath) {
  const [image, thumbnail] = await Promise.all([
    encodeJpeg(filePath, IMAGE_SIZE),
    encodeJpeg(filePath, THUMBNAIL_SIZE),
  ]);
  return {image, thumbnail};
}
