import type { ReactNode } from 'react';

import { ListRow } from '../content/ListRow';
import type { IconComponent } from '../primitives/Icon';
import { SwitchTrack, type SwitchProps } from './Switch';

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconComponent;
}

/** A row that toggles wherever it is pressed. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      icon={icon}
      trailing={<SwitchTrack isOn={value} />}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    />
  );
}
