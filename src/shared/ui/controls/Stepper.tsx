import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the buttons for screen readers: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
}: StepperProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center justify-between rounded-full bg-surface">
      <IconButton
        icon={Minus}
        variant="surface"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text weight="semibold" isTabular aria-live="polite" className="min-w-5 text-center">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="surface"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
