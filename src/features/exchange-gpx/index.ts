export { useImportedRoute } from './model/use-imported-route';
export { GpxButton } from './ui/GpxButton';
export { useGpxExport } from './model/use-gpx-export';
export { buildWaypointMarkers } from './ui/waypoint-markers';
