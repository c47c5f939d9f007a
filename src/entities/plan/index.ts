export { usePlannedRoute } from './api/use-planned-route';
export { convertToPlanInput, createStopNumbering } from './lib/itinerary';
export { describePlan, formatDayCount, formatTimeRange } from './lib/plan-text';
export { DayChips } from './ui/DayChips';
export { PlanDays } from './ui/PlanDays';
export { PlanMapLayout } from './ui/PlanMapLayout';
export { StopNumber } from './ui/StopNumber';
