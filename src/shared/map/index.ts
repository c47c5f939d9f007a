export type { MapCamera } from './lib/camera';
export { decodePolyline } from './lib/polyline';
export type { MapLine } from './ui/LineLayer';
export { MapSheetLayout } from './ui/MapSheetLayout';
export { MapView, type MapMarker } from './ui/MapView';
