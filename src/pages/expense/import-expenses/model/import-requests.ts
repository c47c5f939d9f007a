import {
  ApiError,
  importExpenses,
  previewExpenseImport,
  type ImportExpensesParams,
  type ImportPreview,
  type ImportResult,
} from '@/shared/api';
import { getDevice } from '@/shared/device';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const REQUEST_OPTIONS = { timeout: 180_000 };

export interface PreviewedFile extends ImportPreview {
  fileName: string;
  content: Blob;
}

/** Resolves to null if the user cancels the picker. */
export async function pickAndPreviewFile(eventId: string): Promise<PreviewedFile | null> {
  const document = await getDevice().documentPicker.pickDocument();
  if (!document) return null;
  if (document.byteCount > MAX_FILE_BYTES) {
    const message = `the file has ${document.byteCount} bytes, and the limit is ${MAX_FILE_BYTES}`;
    throw new ApiError({ code: 'import_file_too_large', message }, 413);
  }

  // The generated client types a binary body as Blob, but React Native cannot build one from bytes.
  // axios sends an ArrayBuffer unchanged, and the server detects the encoding.
  const content = (await document.readBytes()) as unknown as Blob;
  const preview = await previewExpenseImport(eventId, content, REQUEST_OPTIONS);
  return { ...preview, fileName: document.fileName, content };
}

export function importFile(
  eventId: string,
  file: PreviewedFile,
  params: ImportExpensesParams,
): Promise<ImportResult> {
  return importExpenses(eventId, file.content, params, REQUEST_OPTIONS);
}
