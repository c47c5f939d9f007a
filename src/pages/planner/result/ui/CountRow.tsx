import type { ReactNode } from 'react';

import { ListRow, Stepper } from '@/shared/ui';

interface CountRowProps {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

export function CountRow(props: CountRowProps): ReactNode {
  return <ListRow title={props.label} trailing={<Stepper {...props} min={1} />} />;
}
