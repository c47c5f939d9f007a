export { createFakeDevice } from '../fakes';
export { pressButton } from './actions';
export { renderApp } from './render-app';
export {
  createTestEvent,
  createTestUser,
  getSignInCode,
  joinTestEvent,
  listPushes,
} from './test-api';
