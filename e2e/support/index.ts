export { expect } from '@playwright/test';

export { runBenchmark, waitForRenderedText } from './benchmark';
export { demo, getDemoUser } from './demo';
export { getApiUrl } from './environment';
export { addExpense } from './expense-actions';
export { test } from './fixtures';
export type { Phone } from './phone';
export { createTestEvent, createTestInvite } from './test-event';
export { createEmailAddress, createTestUser, getSignInCode } from './test-user';
export {
  createInviteLink,
  getVisibleText,
  pressButton,
  readCopiedText,
  sendMessage,
  signUp,
} from './user-actions';
