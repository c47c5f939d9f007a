export { openSosSheet } from './model/alert-store';
export { sosOperations } from './model/operations';
export { startSosSync } from './model/sos-cache';
export { useSosAlerts, type SosAlert } from './model/use-sos-alerts';
export { SosBar } from './ui/SosBar';
export { SosButton } from './ui/SosButton';
export { SosOverlay } from './ui/SosOverlay';
