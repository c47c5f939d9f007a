import { startAlbumSync } from '@/entities/media';
import { cancelMediaOperation, sendMediaOperation } from '@/features/chat-media';
import { combineSubscriptions } from '@/shared/lib/subscriptions';
import { deleteUnusedLocalFiles } from '@/shared/media-files';

import type { AppModule } from './app-module';

/** Keeps the file system calls off the start-up path. */
const CLEANUP_DELAY_MS = 10_000;

export const mediaModule: AppModule = {
  screens: [
    {
      name: 'Album',
      path: 'chats/:chatId/album',
      getComponent: () => require('@/pages/media/album').AlbumPage,
    },
    {
      name: 'MediaReview',
      // A drag of the start handle begins at the screen's edge, as the swipe back does.
      options: { animation: 'slide_from_bottom', gestureEnabled: false },
      getComponent: () => require('@/pages/media/review').MediaReviewPage,
    },
    {
      name: 'MediaViewer',
      options: { animation: 'fade' },
      getComponent: () => require('@/pages/media/viewer').MediaViewerPage,
    },
  ],
  outboxOperations: [sendMediaOperation, cancelMediaOperation],
  subscribe() {
    const cleanupTimer = setTimeout(() => void deleteUnusedLocalFiles(), CLEANUP_DELAY_MS);
    return combineSubscriptions(startAlbumSync(), () => clearTimeout(cleanupTimer));
  },
};
