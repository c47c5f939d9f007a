export { startPlanSync } from './model/start-plan-sync';
