export { startRevocationSync } from './model/pending-revocations';
export { signOut } from './model/sign-out';
export { getSuggestedName, startSession } from './model/start-session';
