import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../content/Card';
import { IconTile } from '../content/IconTile';
import { Button, type ButtonAction } from '../controls/Button';
import { Text } from '../primitives/Text';
import { useIsLargeText } from '../theme/font-scale';

interface PermissionCardProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  message: string;
  action: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Explains why a permission is needed. */
export function PermissionCard({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: PermissionCardProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1 gap-0.5">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="label" color="foreground-muted">
            {message}
          </Text>
        </View>
      </View>
      <View className="-mb-1 flex-row flex-wrap gap-x-2">
        <Button {...action} size="small" variant="soft" className="grow" />
        {secondaryAction && (
          <Button {...secondaryAction} size="small" variant="secondary" className="grow" />
        )}
      </View>
    </Card>
  );
}
