export { PlannerResultPage } from './ui/PlannerResultPage';
