import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname, join } from 'node:path';

import { UnavailableError } from '../http/errors.ts';

const PROCESS_PATH = join(import.meta.dirname, `ocr-process${extname(import.meta.filename)}`);
const MAX_QUEUE_LENGTH = 8;
const RECOGNITION_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 120_000;
/** The OCR package does not free some OpenCV buffers, so its process is replaced periodically. */
const MAX_IMAGE_COUNT_PER_PROCESS = 50;

export interface OcrEngine {
  /** Returns the text lines of an upright image, from top to bottom. */
  recognizeLines(image: Buffer): Promise<string[]>;
}

interface OcrProcess {
  child: ChildProcess;
  /** Aborting kills the process. It is also aborted when the process exits. */
  lifetime: AbortController;
  imageCount: number;
}

function startProcess(execArgv: string[]): OcrProcess {
  const lifetime = new AbortController();
  const child = fork(PROCESS_PATH, {
    cwd: import.meta.dirname,
    // ONNX Runtime sends usage data to Microsoft by default.
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    execArgv,
    serialization: 'advanced',
    signal: lifetime.signal,
    killSignal: 'SIGKILL',
  });
  child.on('exit', () => lifetime.abort()).on('error', () => lifetime.abort());
  // An idle process must not delay the server's shutdown.
  child.unref();
  child.channel?.unref();
  return { child, lifetime, imageCount: 0 };
}

/**
 * Runs OCR in a child process, one image at a time, because it blocks its event loop for seconds.
 * The process starts on demand with the Node.js options `execArgv`, and stops when it is idle.
 */
export function createOcrEngine(execArgv: string[] = []): OcrEngine {
  let ocrProcess: OcrProcess | undefined;
  let stopTimer: NodeJS.Timeout | undefined;
  let lastRecognition: Promise<unknown> = Promise.resolve();
  let queueLength = 0;

  function scheduleStop(delayMs: number): void {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(() => ocrProcess?.lifetime.abort(), delayMs).unref();
  }

  async function runRecognition(image: Buffer): Promise<string[]> {
    if (ocrProcess?.imageCount === MAX_IMAGE_COUNT_PER_PROCESS) ocrProcess.lifetime.abort();
    if (!ocrProcess || ocrProcess.lifetime.signal.aborted) ocrProcess = startProcess(execArgv);
    const { child, lifetime } = ocrProcess;
    ocrProcess.imageCount += 1;

    scheduleStop(RECOGNITION_TIMEOUT_MS);
    child.send(image);
    const [lines] = await once(child, 'message', { signal: lifetime.signal }).catch(() => {
      throw new UnavailableError('scan_failed', 'the OCR process exited or timed out');
    });
    scheduleStop(IDLE_TIMEOUT_MS);
    return lines;
  }

  return {
    async recognizeLines(image) {
      if (queueLength >= MAX_QUEUE_LENGTH) {
        throw new UnavailableError(
          'scan_queue_full',
          `${MAX_QUEUE_LENGTH} scans are already queued`,
        );
      }
      queueLength += 1;
      const recognition = lastRecognition
        .then(() => runRecognition(image))
        .finally(() => (queueLength -= 1));
      lastRecognition = recognition.catch(() => undefined);
      return recognition;
    },
  };
}
