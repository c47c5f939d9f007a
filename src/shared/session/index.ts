export {
  getCurrentUserId,
  getSession,
  getSessionStatus,
  removeSession,
  restoreSession,
  saveSession,
  useCurrentUserId,
  useSessionStatus,
  type SessionStatus,
} from './session-store';
