import sharp from 'sharp';

import { ValidationError } from '../../http/errors.ts';
import { validateImage } from '../media/index.ts';

/** OCR time grows with the pixel count, and a receipt's text is legible at this width. */
const MAX_WIDTH_PX = 900;
const MAX_HEIGHT_PX = 1800;
const SKEW_SAMPLE_WIDTH_PX = 400;
const MAX_SKEW_DEGREES = 15;
const SKEW_STEP_DEGREES = 0.5;
const MIN_TEXT_CONTRAST = 20;

/** Finds the angle at which the text pixels concentrate in the fewest rows (projection profile). */
async function measureSkewDegrees(image: Buffer): Promise<number> {
  const sample = sharp(image)
    .resize(SKEW_SAMPLE_WIDTH_PX, 2 * SKEW_SAMPLE_WIDTH_PX, { fit: 'inside' })
    .greyscale();
  const { data: pixels, info } = await sample.clone().raw().toBuffer({ resolveWithObject: true });
  const background = await sample.blur(4).raw().toBuffer();
  const textPixelIndexes: number[] = [];
  pixels.forEach((value, index) => {
    if ((background[index] ?? 0) - value > MIN_TEXT_CONTRAST) textPixelIndexes.push(index);
  });

  function calculateConcentration(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rowCounts = new Uint32Array(info.height + 2 * info.width);
    for (const index of textPixelIndexes) {
      const row =
        Math.round(Math.floor(index / info.width) - (index % info.width) * slope) + info.width;
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce((sum, count) => sum + count * count, 0);
  }

  let best = { degrees: 0, concentration: calculateConcentration(0) };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const concentration = calculateConcentration(degrees);
    if (concentration > best.concentration) best = { degrees, concentration };
  }
  return best.degrees;
}

/** Returns a small, level copy. On a tilted photo, OCR separates a label from its amount. */
export async function prepareImage(content: Buffer): Promise<Buffer> {
  await validateImage(content);
  const image = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(MAX_WIDTH_PX, MAX_HEIGHT_PX, { fit: 'inside' })
    .flatten({ background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer()
    .catch((cause: Error) => {
      throw new ValidationError(
        'image_unreadable',
        `the image cannot be decoded: ${cause.message}`,
      );
    });

  const skewDegrees = await measureSkewDegrees(image);
  if (skewDegrees === 0) return image;
  return sharp(image)
    .rotate(-skewDegrees, { background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
