import type { AlbumItem } from '../../api';
import type { PickedAsset } from '../../device';

export type MediaRoutes = {
  Album: { chatId: string };
  MediaReview: { chatId: string; eventId: string; assets: PickedAsset[] };
  MediaViewer: { chatId: string; item: AlbumItem };
};
