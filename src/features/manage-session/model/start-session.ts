import { getGetMeQueryKey, queryClient, type SignInResult } from '@/shared/api';
import { saveSession } from '@/shared/session';
import { setUserDataOwner } from '@/shared/user-data';

/** Saving the session switches the screens, so another user's data is cleared before that. */
export async function startSession({ token, user }: SignInResult): Promise<void> {
  await setUserDataOwner(user.id);
  queryClient.setQueryData(getGetMeQueryKey(), user);
  await saveSession({ token, userId: user.id, isProfileComplete: user.profileComplete });
}
