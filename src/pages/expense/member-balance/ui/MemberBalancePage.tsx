import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberLookup } from '@/entities/expense';
import { useParticipants } from '@/entities/participant';
import { ExpenseList, useExpenseList } from '@/features/browse-expenses';
import { shareClaimLink } from '@/features/manage-guests';
import {
  useGetBalances,
  useGetEvent,
  type Event,
  type EventBalances,
  type Participant,
} from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import {
  Avatar,
  Banner,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '@/shared/ui';

import { BalanceFigures } from './BalanceFigures';

interface MemberLedgerProps {
  event: Event;
  participants: Participant[];
  ledger: EventBalances;
  userId: string;
}

function MemberLedger({ event, participants, ledger, userId }: MemberLedgerProps): ReactNode {
  const { t } = useTranslation('expense');
  const getMember = useMemberLookup(participants);
  const list = useExpenseList(event.id, { userId });
  const member = getMember(userId);
  const guest = participants.find(
    (participant) => participant.userId === userId && participant.isPlaceholder,
  );

  const header = (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center gap-3">
        <Avatar {...member.avatar} size={52} />
        <Text role="heading" variant="title" className="flex-1">
          {member.name}
        </Text>
      </View>
      {guest && event.permissions.includes('manageParticipants') && (
        <Banner
          tone="primary"
          icon={Link}
          message={t('guests.claimNote', { name: member.name })}
          action={{
            label: t('guests.shareLink'),
            onPress: () => void shareClaimLink(event.id, guest),
          }}
        />
      )}
      {ledger.balances
        .filter((balance) => balance.userId === userId)
        .map((balance) => (
          <BalanceFigures key={balance.currency} balance={balance} />
        ))}
    </View>
  );
  return <ExpenseList list={list} getMember={getMember} subjectId={userId} header={header} />;
}

function BalanceSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-4">
      <ListSkeleton rowCount={1} leadingShape="circle" leadingSize={52} />
      <Skeleton shape="card" height={192} />
      <ListSkeleton rowCount={4} />
    </View>
  );
}

export function MemberBalancePage({ route }: PageProps<'MemberBalance'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId, userId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const balancesQuery = useGetBalances(eventId);
  const query = combineQueries({
    event: eventQuery,
    participants: useParticipants(eventId),
    ledger: balancesQuery,
  });

  return (
    <Screen header={<Header title={t('memberBalance.title')} subtitle={eventQuery.data?.title} />}>
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<BalanceSkeleton />}>
        {(data) => <MemberLedger {...data} userId={userId} />}
      </QueryState>
    </Screen>
  );
}
