import { Asset } from 'expo-asset';

import type { MapAssetUrls } from '@/shared/device';

/** MapLibre cannot read a byte range inside an APK, so expo-asset first copies it to a file. */
async function getFileUrl(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`asset ${name} has no localUri`);
  return localUri;
}

export async function loadAssetUrls(): Promise<MapAssetUrls> {
  const [basemap, relief, grid, glyphs] = await Promise.all([
    getFileUrl(require('../../../../assets/map/basemap.pmtiles')),
    getFileUrl(require('../../../../assets/map/relief.pmtiles')),
    getFileUrl(require('../../../../assets/map/grid.pbf')),
    getFileUrl(require('../../../../assets/map/glyphs.pbf')),
  ]);
  return { basemap: `pmtiles://${basemap}`, relief: `pmtiles://${relief}`, grid, glyphs };
}
