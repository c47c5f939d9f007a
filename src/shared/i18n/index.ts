export { getErrorMessage } from './error-message';
export { i18n } from './i18n';
