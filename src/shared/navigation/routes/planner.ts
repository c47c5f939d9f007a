import type { AssistantRequest } from '../../api';
import type { EventRoutes } from './event';

export type PlannerRoutes = {
  Planner: undefined;
  PlannerResult: {
    request: AssistantRequest;
    /** Prefills Create Event if `request` fails. */
    understood: NonNullable<EventRoutes['EventForm']>['draft'];
  };
};
