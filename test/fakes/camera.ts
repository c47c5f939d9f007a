import { join } from 'node:path';

import { useEffect } from 'react';

/** A drawn restaurant bill of EUR 86.40, dated 3 July 2026. */
const RECEIPT_PATH = join(__dirname, '../fixtures/receipt.jpg');

export function createFakeCameraAdapters() {
  const camera = {
    requestPermission: jest.fn(async () => true),
    hasPermission: jest.fn(async () => true),
    takePicture: jest.fn(async () => RECEIPT_PATH),
    Preview({ onReady }) {
      useEffect(() => onReady({ takePicture: camera.takePicture }), [onReady]);
      return null;
    },
  };
  return { getCamera: () => camera };
}
