export { PlannerPage } from './ui/PlannerPage';
