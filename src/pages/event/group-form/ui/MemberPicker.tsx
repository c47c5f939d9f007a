import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getListContactsQueryKey, listContacts, usePagedQuery, type Contact } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import {
  Avatar,
  Checkbox,
  EmptyState,
  ListSkeleton,
  QueryState,
  Text,
  VirtualList,
} from '@/shared/ui';

interface MemberPickerProps {
  /** Listed first. They include members who no longer share an event with the user. */
  initialMembers: Contact[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function MemberPicker({
  initialMembers,
  selectedIds,
  onChange,
}: MemberPickerProps): ReactNode {
  const { t } = useTranslation('event');
  const query = usePagedQuery({
    queryKey: getListContactsQueryKey(),
    fetchPage: (cursor, signal) => listContacts({ cursor }, undefined, signal),
    isTransient: true,
  });
  const initialIds = new Set(initialMembers.map(({ userId }) => userId));

  function renderContact(contact: Contact, index: number): ReactElement {
    const otherIds = selectedIds.filter((userId) => userId !== contact.userId);
    return (
      <Checkbox
        label={contact.displayName}
        isChecked={selectedIds.includes(contact.userId)}
        onChange={(isChecked) => onChange(isChecked ? [...otherIds, contact.userId] : otherIds)}
        className="py-2"
      >
        <Avatar {...contact} joinIndex={index} size={36} />
        <Text weight="semibold" className="flex-1">
          {contact.displayName}
        </Text>
      </Checkbox>
    );
  }

  return (
    <QueryState
      isCompact
      query={query}
      skeleton={<ListSkeleton leadingShape="circle" className="px-4" />}
    >
      {(contacts) => (
        <VirtualList
          data={[...initialMembers, ...contacts.filter(({ userId }) => !initialIds.has(userId))]}
          keyExtractor={(contact) => contact.userId}
          renderItem={({ item, index }) => renderContact(item, index)}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="people"
              title={t('groups.noContactsTitle')}
              message={t('groups.noContactsMessage')}
            />
          }
        />
      )}
    </QueryState>
  );
}
