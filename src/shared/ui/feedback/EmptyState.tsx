import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '../artwork/Illustration';
import { Button, type ButtonAction } from '../controls/Button';
import { Text } from '../primitives/Text';
import { useIsLargeText } from '../theme/font-scale';

const MAX_ILLUSTRATION_SIZE = 200;
const COMPACT_ILLUSTRATION_SIZE = 120;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller form, for a sheet or one section of a screen. */
  isCompact?: boolean;
}

/** Centres itself in the free space. At large text it scrolls if that space is too low. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const regularSize = Math.min(MAX_ILLUSTRATION_SIZE, Math.round(windowHeight / 4));

  const content = (
    <View className={`grow items-center justify-center ${isLargeText ? 'px-3 py-4' : 'px-4 py-6'}`}>
      <Illustration
        name={illustration}
        size={isCompact || isLargeText ? COMPACT_ILLUSTRATION_SIZE : regularSize}
      />
      <View className={`w-full max-w-[300px] gap-2 ${isCompact ? 'mt-4' : 'mt-6'}`}>
        <Text role="heading" variant={isCompact ? 'section' : 'title'} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="foreground-muted" className="text-center">
            {message}
          </Text>
        ) : null}
        {(action ?? secondaryAction) && (
          <View className="mt-4 gap-2.5">
            {action && <Button {...action} />}
            {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
          </View>
        )}
      </View>
    </View>
  );

  if (!isLargeText) return content;
  return (
    // Without a bounce, a scroll view whose content fits leaves the drag to an enclosing list.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {content}
    </ScrollView>
  );
}
