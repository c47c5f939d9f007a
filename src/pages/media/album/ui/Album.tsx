import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useAlbum } from '@/entities/media';
import { useMediaActions } from '@/features/chat-media';
import type { Chat } from '@/shared/api';
import {
  EmptyState,
  Header,
  IconButton,
  OfflineBanner,
  QueryState,
  Screen,
  Spinner,
  useBottomClearance,
  useRefreshControl,
  VirtualList,
} from '@/shared/ui';

import { buildAlbumRows } from '../model/album-rows';
import { AlbumGridRow, AlbumSkeleton } from './AlbumGridRow';

export function Album({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('media');
  const query = useAlbum(chat.id);
  const rows = useMemo(() => buildAlbumRows(query.data ?? []), [query.data]);
  const [libraryAction] = useMediaActions(chat);
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);
  const addAction = { label: t('album.add'), icon: ImagePlus, onPress: libraryAction.onPress };

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <Screen
      header={
        <Header
          title={t('album.title')}
          subtitle={chat.title}
          actions={rows.length > 0 && <IconButton {...addAction} />}
        />
      }
    >
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<AlbumSkeleton />}>
        {() =>
          rows.length === 0 ? (
            <ScrollView contentContainerClassName="grow pb-16">
              <EmptyState
                illustration="album"
                title={t('album.emptyTitle')}
                message={t('album.emptyMessage')}
                action={addAction}
              />
            </ScrollView>
          ) : (
            <VirtualList
              data={rows}
              keyExtractor={(row) => row.id}
              renderItem={({ item: row }) => <AlbumGridRow chatId={chat.id} row={row} />}
              onEndReached={loadNextPage}
              ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              contentContainerStyle={{ paddingBottom }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
