import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FontScaleLimit } from '../theme/font-scale';

interface HeaderProps {
  /**
   * - `back` (default): a back button, then the title and subtitle.
   * - `large`: a tab's large title.
   * - `close`: a close button and a centred title, for forms.
   * - `floating`: round buttons over a full-bleed Screen. Its actions use `variant="floating"`.
   */
  variant?: 'back' | 'large' | 'close' | 'floating';
  title?: string;
  subtitle?: string;
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?(): void;
  /** Makes the title of a `back` header a button, with a chevron. */
  onTitlePress?(): void;
  hasDivider?: boolean;
}

function BackButton({ variant, onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClose = variant === 'close';

  return (
    <IconButton
      icon={isClose ? X : ChevronLeft}
      label={t(isClose ? 'actions.close' : 'actions.back')}
      variant={variant === 'floating' ? 'floating' : 'plain'}
      onPress={onBack ?? navigation.goBack}
    />
  );
}

function LargeHeader({ title, subtitle, actions }: HeaderProps): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle ? <Text color="foreground-muted">{subtitle}</Text> : null}
      </View>
      {actions}
    </View>
  );
}

function FloatingHeader({ actions, onBack }: HeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      pointerEvents="box-none"
      className="absolute left-4 right-4 z-10 mt-2 flex-row justify-between"
      style={{ top: insets.top }}
    >
      <BackButton variant="floating" onBack={onBack} />
      <View className="flex-row gap-2">{actions}</View>
    </View>
  );
}

function BarHeader({
  variant,
  title,
  subtitle,
  actions,
  onBack,
  onTitlePress,
  hasDivider,
}: HeaderProps): ReactNode {
  const isCentred = variant === 'close';
  const titles = (
    <>
      {title ? (
        <View className="flex-row items-center gap-1">
          <Text
            role="heading"
            variant="section"
            numberOfLines={subtitle ? 1 : 2}
            className={isCentred ? 'flex-1 text-center' : 'shrink'}
          >
            {title}
          </Text>
          {onTitlePress && <Icon icon={ChevronDown} size={16} color="foreground-muted" />}
        </View>
      ) : null}
      {subtitle ? (
        <Text
          variant="caption"
          color="foreground-muted"
          numberOfLines={1}
          className={isCentred ? 'text-center' : undefined}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View
      className={`min-h-14 flex-row items-center gap-1 border-b px-1.5 py-1 ${hasDivider ? 'border-border' : 'border-background'}`}
    >
      <BackButton variant={variant} onBack={onBack} />
      {onTitlePress ? (
        <Touchable onPress={() => onTitlePress()} className="min-h-11 flex-1 justify-center">
          {titles}
        </Touchable>
      ) : (
        <View className="flex-1">{titles}</View>
      )}
      <View
        className={`flex-row items-center justify-end ${variant === 'close' ? 'min-w-11' : 'min-w-1.5'}`}
      >
        {actions}
      </View>
    </View>
  );
}

const VARIANT_COMPONENTS = {
  back: BarHeader,
  close: BarHeader,
  large: LargeHeader,
  floating: FloatingHeader,
};

export function Header(props: HeaderProps): ReactNode {
  const VariantHeader = VARIANT_COMPONENTS[props.variant ?? 'back'];
  return (
    <FontScaleLimit>
      <VariantHeader {...props} />
    </FontScaleLimit>
  );
}
