import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createInvite, getListInvitesQueryKey, invalidateQueries, type Invite } from '@/shared/api';

/** A retry reuses the invite's id, so that a lost response does not create a second invite. */
export function useInviteCreation(
  eventId: string,
  targetGroupId?: string,
): UseMutationResult<Invite, Error, void> {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: () => createInvite(eventId, { id, targetGroupId }),
    onSuccess: () => invalidateQueries(getListInvitesQueryKey(eventId)),
  });
}
