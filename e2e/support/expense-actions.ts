import { join } from 'node:path';

import type { FileChooser } from '@playwright/test';

import type { Phone } from './phone';
import { pressButton } from './user-actions';

/** A drawn restaurant bill of EUR 86.40, dated 3 July 2026. */
export const RECEIPT_PATH = join(__dirname, '../../test/fixtures/receipt.jpg');
export const OCR_WAIT_OPTIONS = { timeout: 60_000 };

export async function chooseFile(
  phone: Phone,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await pressButton(phone, buttonName);
  await (await chooser).setFiles(file);
}
