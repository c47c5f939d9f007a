import { create } from 'zustand';

import { getDevice } from '../device';

const SESSION_STORAGE_KEY = 'session';

export interface Session {
  token: string;
  userId: string;
  isProfileComplete: boolean;
}

export type SessionStatus = 'signedOut' | 'profileIncomplete' | 'ready';

interface SessionState {
  session: Session | null;
  /** Outlives the session, because signed-in screens render once more while they unmount. */
  lastUserId: string;
}

const useSessionStore = create<SessionState>(() => ({ session: null, lastUserId: '' }));

function selectStatus({ session }: SessionState): SessionStatus {
  if (!session) return 'signedOut';
  return session.isProfileComplete ? 'ready' : 'profileIncomplete';
}

function setSession(session: Session | null): void {
  useSessionStore.setState(session ? { session, lastUserId: session.userId } : { session });
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function getSessionStatus(): SessionStatus {
  return selectStatus(useSessionStore.getState());
}

export function useSessionStatus(): SessionStatus {
  return useSessionStore(selectStatus);
}

export function getCurrentUserId(): string {
  return useSessionStore.getState().lastUserId;
}

export function useCurrentUserId(): string {
  return useSessionStore((state) => state.lastUserId);
}

export async function restoreSession(): Promise<void> {
  const storedSession = await getDevice().secureStore.getItem(SESSION_STORAGE_KEY);
  setSession(storedSession ? JSON.parse(storedSession) : null);
}

export async function saveSession(session: Session): Promise<void> {
  await getDevice().secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  setSession(session);
}

/** Removes the token only. The cache and the outbox remain for the same user's next sign-in. */
export async function removeSession(): Promise<void> {
  setSession(null);
  await getDevice().secureStore.removeItem(SESSION_STORAGE_KEY);
}
