import { en } from './en';
import { i18n } from './i18n';

interface CodedError {
  code?: string;
  details?: Record<string, unknown>;
}

const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

/** Returns the sentence for an error's `code`, with its `details` as interpolation values. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = (error ?? {}) as CodedError;
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    replace: details,
    defaultValue: i18n.t('errors.unknown'),
  });
}
