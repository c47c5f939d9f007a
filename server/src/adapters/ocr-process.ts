// The child process of ocr-engine.ts. It answers each image with its text lines. Any failure ends
// the process, and the parent starts another for the next image.
import Ocr from '@gutenye/ocr-node';

// By default, ONNX Runtime takes every core and keeps its peak memory allocated.
const ocrPromise = Ocr.create({ onnxOptions: { intraOpNumThreads: 1, enableCpuMemArena: false } });

async function recognizeImage(image: Buffer): Promise<void> {
  const ocr = await ocrPromise;
  const lines: { text: string }[] = await ocr.detect(image);
  process.send?.(lines.map((line) => line.text));
}

// OpenCV's handler for an uncaught error would print megabytes of its minified source.
function exitWithError(error: Error): void {
  console.error(`OCR failed: ${error.message}`);
  process.exit(1);
}

process.on('message', (image: Buffer) => void recognizeImage(image).catch(exitWithError));
process.on('disconnect', () => process.exit());
