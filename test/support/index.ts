export { createFakeDevice } from '../fakes';
export { pickDate, pressButton, waitForErrorText } from './actions';
export { renderApp } from './render-app';
export {
  createTestEvent,
  createTestUser,
  getSignInCode,
  joinTestEvent,
  listPushes,
} from './test-api';
