import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '../controls/Button';
import { InlineAction } from '../controls/InlineAction';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useIsLargeText } from '../theme/font-scale';
import { SOFT_TONES, type Tone } from '../theme/tones';

interface BannerProps {
  message: string;
  /** `danger` has the role `alert`, for a failed save. */
  tone?: Tone;
  icon?: IconComponent;
  action?: ButtonAction;
  /** Layout only. The banner has no margins of its own. */
  className?: string;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? CircleAlert : Info,
  action,
  className = '',
}: BannerProps): ReactNode {
  const { className: toneClassName, color } = SOFT_TONES[tone];
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && action !== undefined;

  return (
    <View
      className={`gap-2 rounded-control px-3 py-2.5 ${isStacked ? 'items-start pb-4' : 'flex-row items-center'} ${toneClassName} ${className}`}
    >
      {!isLargeText && <Icon icon={icon} size={18} color={color} />}
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        color={color}
        className={isStacked ? undefined : 'flex-1'}
      >
        {message}
      </Text>
      {action && <InlineAction {...action} color={color} />}
    </View>
  );
}
