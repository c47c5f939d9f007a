// The child process of ocr-engine.ts. It answers each image with its text lines. Any failure ends
// the process, and the parent starts another for the next image.
import { constants, setPriority } from 'node:os';

import Ocr from '@gutenye/ocr-node';

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

// By default, ONNX Runtime takes every core and keeps its peak memory allocated.
const ocrPromise = Ocr.create({ onnxOptions: { intraOpNumThreads: 2, enableCpuMemArena: false } });

async function recognizeImage(image: Buffer): Promise<void> {
  const ocr = await ocrPromise;
  const lines: { text: string }[] = await ocr.detect(image);
  process.send?.(lines.map((line) => line.text));
}

process.on('message', (image: Buffer) => void recognizeImage(image));
process.on('disconnect', () => process.exit());
