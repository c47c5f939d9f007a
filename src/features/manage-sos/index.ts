export { openSosSheet, useVisibleSosAlert } from './model/alert-store';
export { selectNewestPosition } from './model/newest-position';
export { sosOperations } from './model/operations';
export { startSosSync } from './model/sos-cache';
export { useSosAlerts, type SosAlert } from './model/use-sos-alerts';
export { SosBar } from './ui/SosBar';
export { SosButton } from './ui/SosButton';
export { SosSheet } from './ui/SosSheet';
