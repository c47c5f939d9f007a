export { cacheSavedEvent, useEvents } from './api/event-queries';
export { getEventPhase, isEventOver, type EventPhase } from './lib/event-phase';
export {
  formatEventDateTime,
  formatEventSummary,
  formatEventTime,
  getOriginLabel,
  getTimezoneCity,
} from './lib/event-text';
export { EventCover } from './ui/EventCover';
export { EventPhaseBadge } from './ui/EventPhaseBadge';
export { EventScreen } from './ui/EventScreen';
export { EventScreenFallback } from './ui/EventScreenFallback';
