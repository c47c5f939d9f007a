import { getGetMeQueryKey, queryClient, type SignInResult } from '@/shared/api';
import { saveSession } from '@/shared/session';
import { setUserDataOwner } from '@/shared/user-data';

let lastSuggestedName = '';

/** The name that a social provider gave at sign-in, to prefill Profile Setup. */
export function getSuggestedName(): string {
  return lastSuggestedName;
}

/** Saving the session switches the screens, so another user's data is cleared before that. */
export async function startSession({
  token,
  user,
  suggestedName = '',
}: SignInResult): Promise<void> {
  lastSuggestedName = suggestedName;
  await setUserDataOwner(user.id);
  queryClient.setQueryData(getGetMeQueryKey(), user);
  await saveSession({ token, userId: user.id, isProfileComplete: user.profileComplete });
}
