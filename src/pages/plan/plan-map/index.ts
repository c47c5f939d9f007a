export { PlanMapPage } from './ui/PlanMapPage';
