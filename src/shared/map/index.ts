export { wrapLng, type MapCamera } from './geometry/camera';
export { decodePolyline } from './geometry/polyline';
export type { MapLine } from './views/LineLayer';
export { MapSheetLayout } from './views/MapSheetLayout';
export { MapView, type MapMarker } from './views/MapView';
