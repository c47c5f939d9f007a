export { cacheSavedEvent, useEvents } from './api/event-queries';
export { getEventPhase, type EventPhase } from './lib/event-phase';
export { formatEventDateTime, formatEventTime, getTimezoneCity } from './lib/event-text';
export { EventCover } from './ui/EventCover';
export { EventPhaseBadge } from './ui/EventPhaseBadge';
export { EventScreen } from './ui/EventScreen';
export { EventScreenFallback } from './ui/EventScreenFallback';
