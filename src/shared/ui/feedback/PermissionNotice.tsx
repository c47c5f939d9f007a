import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDevice } from '../../device';
import { Card } from '../content/Card';
import { IconTile } from '../content/IconTile';
import { Button, type ButtonAction } from '../controls/Button';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface PermissionNoticeProps {
  title: string;
  /** Why the permission is needed. */
  message: string;
  icon?: IconComponent;
  /** The way to continue without the permission. */
  fallbackAction?: ButtonAction;
}

/** A card for a denied permission, with Open Settings. */
export function PermissionNotice({
  title,
  message,
  icon = Lock,
  fallbackAction,
}: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone="warning" />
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
        <Button
          size="small"
          variant="soft"
          label={t('actions.openSettings')}
          onPress={() => void getDevice().openSettings()}
          className="grow"
        />
        {fallbackAction && (
          <Button {...fallbackAction} size="small" variant="secondary" className="grow" />
        )}
      </View>
    </Card>
  );
}
