import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChat } from '@/entities/message';
import type { PageProps } from '@/shared/navigation';
import { Header, QueryState, Screen } from '@/shared/ui';

import { Album } from './Album';
import { AlbumSkeleton } from './AlbumGridRow';

export function AlbumPage({ route }: PageProps<'Album'>): ReactNode {
  const { t } = useTranslation('media');
  const { chat, query } = useChat(route.params.chatId);
  if (chat) return <Album chat={chat} />;

  return (
    <Screen header={<Header title={t('album.title')} />}>
      <QueryState query={query} skeleton={<AlbumSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
