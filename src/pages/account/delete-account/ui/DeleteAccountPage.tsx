import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/features/manage-session';
import { useDeleteAccount } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import type { PageProps } from '@/shared/navigation';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  confirmAction,
  Header,
  IconTile,
  ListRow,
  Screen,
  SectionHeader,
  showToast,
  useIsLargeText,
} from '@/shared/ui';

const DELETION_TIMEOUT_MS = 120_000;

const CONSEQUENCES = [
  { name: 'erased', icon: Trash, tone: 'danger' },
  { name: 'kept', icon: Users, tone: 'primary' },
  { name: 'balances', icon: Wallet, tone: 'warning' },
] as const;

/** An item of `details.events` in the error `handover_required`. */
interface BlockingEvent {
  id: string;
  title: string;
}

export function DeleteAccountPage({ navigation }: PageProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  const isLargeText = useIsLargeText();
  const { mutate, isPending, error } = useDeleteAccount({
    request: { timeout: DELETION_TIMEOUT_MS },
    mutation: {
      async onSuccess() {
        await signOut();
        showToast(t('deletion.deleted'), { tone: 'success' });
      },
    },
  });
  const blockingEvents = error?.details?.events as BlockingEvent[] | undefined;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('deletion.title')} />}
      footer={
        <BottomBar>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            variant="danger"
            label={t('deletion.title')}
            isLoading={isPending}
            onPress={() => void confirmDeletion()}
          />
        </BottomBar>
      }
    >
      {blockingEvents && (
        <>
          <SectionHeader title={t('deletion.handoverTitle')} />
          <Card padding="rows">
            {blockingEvents.map(({ id, title }) => (
              <ListRow
                key={id}
                icon={CalendarDays}
                title={title}
                onPress={() => navigation.navigate('EventDetail', { eventId: id })}
              />
            ))}
          </Card>
        </>
      )}
      <SectionHeader title={t('deletion.heading')} />
      <Card padding="rows">
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={!isLargeText && <IconTile icon={icon} tone={tone} />}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.subtitle`)}
            className="my-1"
          />
        ))}
      </Card>
    </Screen>
  );
}
