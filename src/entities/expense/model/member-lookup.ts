import { useMemo } from 'react';

import type { LedgerMember, Participant } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { getCurrentUserId } from '@/shared/session';
import type { AvatarPerson } from '@/shared/ui';

/** A person as the expense screens show them. */
export interface Member {
  userId: string;
  /** "You" for the current user. */
  name: string;
  isCurrentUser: boolean;
  avatar: AvatarPerson;
  /** Marks a guest, or someone who is no longer in the event. */
  caption?: string;
}

type Person = LedgerMember & Partial<Pick<Participant, 'status' | 'isPlaceholder'>>;

export type MemberLookup = (userId: string) => Member;

function getCaption({ status, isPlaceholder }: Partial<Person>): string | undefined {
  if (status === 'removed') return i18n.t('expense:member.removed');
  return isPlaceholder ? i18n.t('expense:member.guest') : undefined;
}

export function describeMember({
  userId,
  ...person
}: Partial<Person> & { userId: string }): Member {
  const displayName = person.displayName || i18n.t('expense:member.unknown');
  const isCurrentUser = userId === getCurrentUserId();
  return {
    userId,
    name: isCurrentUser ? i18n.t('expense:member.you') : displayName,
    isCurrentUser,
    avatar: { displayName, avatarUrl: person.avatarUrl, joinIndex: person.joinIndex },
    caption: getCaption(person),
  };
}

/** An id that is missing from `people`, as in a stale cache, resolves to an anonymous member. */
export function useMemberLookup(people: Person[]): MemberLookup {
  return useMemo(() => {
    const peopleByUserId = new Map(people.map((person) => [person.userId, person]));
    return (userId) => describeMember(peopleByUserId.get(userId) ?? { userId });
  }, [people]);
}

export function formatPaidBy(payer: Member): string {
  return payer.isCurrentUser
    ? i18n.t('expense:form.paidByYou')
    : i18n.t('expense:form.paidBy', { name: payer.name });
}
