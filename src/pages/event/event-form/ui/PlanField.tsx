import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { PlanInput } from '@/shared/api';

import type { EventFormValues } from '../model/form-schema';
import { applyPlan } from '../model/schedule';
import { PlanEditor } from './plan-editor/PlanEditor';

export function PlanField(): ReactNode {
  const { control, getValues, setValue } = useFormContext<EventFormValues>();
  const { field } = useController({ control, name: 'plan' });
  const [type, origin, startDate, startTime, endDate] = useWatch({
    control,
    name: ['type', 'origin', 'startDate', 'startTime', 'endDate'],
  });

  function changePlan(plan: PlanInput): void {
    const schedule = applyPlan(getValues(), plan, type === 'workshop');
    field.onChange(schedule.plan);
    for (const name of ['startDate', 'startTime', 'endDate'] as const) {
      if (schedule[name] === getValues(name)) continue;
      setValue(name, schedule[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <PlanEditor
      value={field.value}
      onChange={changePlan}
      event={{ type, origin, startDate, startTime, endDate }}
    />
  );
}
