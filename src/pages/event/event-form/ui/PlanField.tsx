import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { EventFormValues } from '../model/form-schema';
import { PlanEditor } from './plan-editor/PlanEditor';

export function PlanField(): ReactNode {
  const { control, setValue } = useFormContext<EventFormValues>();
  const { field } = useController({ control, name: 'plan' });
  const [type, origin, startDate, startTime, endDate] = useWatch({
    control,
    name: ['type', 'origin', 'startDate', 'startTime', 'endDate'],
  });

  return (
    <PlanEditor
      value={field.value}
      onChange={field.onChange}
      event={{ type, origin, startDate, startTime, endDate }}
      onExtend={(date) => setValue('endDate', date, { shouldDirty: true, shouldValidate: true })}
    />
  );
}
