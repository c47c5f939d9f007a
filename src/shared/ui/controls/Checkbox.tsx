import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  isDisabled?: boolean;
  /** Shown after the mark as part of the touch target, such as an avatar and a name. */
  children?: ReactNode;
  className?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled = false,
  children,
  className = '',
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={`min-h-11 min-w-11 flex-row items-center gap-3 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? 'border-primary bg-primary' : 'border-foreground-subtle'}`}
      >
        {isChecked && <Icon icon={Check} size={14} strokeWidth={3.2} color="on-primary" />}
      </View>
      {children}
    </Touchable>
  );
}
