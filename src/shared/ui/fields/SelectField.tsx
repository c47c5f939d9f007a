import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../theme/font-scale';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  label: string;
  /** The chosen value, as the user reads it. */
  value: string | null | undefined;
  placeholder?: string;
  /** Shown before the value. A field without an icon has a chevron. */
  icon?: IconComponent;
  onPress(): void;
  isDisabled?: boolean;
}

/** A field that opens a picker. It is a button named "<label>, <value or placeholder>". */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  isDisabled,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  const displayText = value || placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={[fieldProps.label, displayText].filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={`${getFieldBoxClassName(fieldProps.error)} ${isDisabled ? 'opacity-50' : ''}`}
      >
        {icon && !isLargeText && (
          <Icon icon={icon} size={18} color={value ? 'primary' : 'foreground-muted'} />
        )}
        <Text
          variant="control"
          weight="regular"
          color={value ? 'foreground' : 'foreground-muted'}
          className="flex-1 py-3"
        >
          {displayText}
        </Text>
        {!icon && <Icon icon={ChevronDown} size={18} color="foreground-subtle" />}
      </Touchable>
    </Field>
  );
}
