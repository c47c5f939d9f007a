import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerMember } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';
import type { AvatarPerson } from '@/shared/ui';

/** A person as the expense screens show them. */
export interface Member {
  userId: string;
  /** "You" for the current user. */
  name: string;
  isCurrentUser: boolean;
  avatar: AvatarPerson;
}

export type MemberLookup = (userId: string) => Member;

/** An id that is missing from `people`, as in a stale cache, resolves to an anonymous member. */
export function useMemberLookup(people: LedgerMember[]): MemberLookup {
  const { t } = useTranslation('expense');
  const currentUserId = useCurrentUserId();

  return useMemo(() => {
    const peopleByUserId = new Map(people.map((person) => [person.userId, person]));
    return (userId) => {
      const person = peopleByUserId.get(userId);
      const displayName = person?.displayName || t('member.unknown');
      const isCurrentUser = userId === currentUserId;
      return {
        userId,
        name: isCurrentUser ? t('member.you') : displayName,
        isCurrentUser,
        avatar: { displayName, avatarUrl: person?.avatarUrl, joinIndex: person?.joinIndex },
      };
    };
  }, [people, currentUserId, t]);
}
