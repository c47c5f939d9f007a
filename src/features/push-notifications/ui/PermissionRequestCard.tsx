import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/shared/ui';

interface PermissionRequestCardProps {
  onAllow(): void;
  onDismiss?(): void;
}

/** Says what notifications are for, before the system's prompt. */
export function PermissionRequestCard({
  onAllow,
  onDismiss,
}: PermissionRequestCardProps): ReactNode {
  const { t } = useTranslation('notification');
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={Bell} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" weight="semibold">
            {t('prompt.title')}
          </Text>
          <Text variant="label" color="foreground-muted">
            {t('prompt.message')}
          </Text>
        </View>
      </View>
      <View className="-mb-1 flex-row flex-wrap gap-x-2">
        <Button
          size="small"
          variant="soft"
          label={t('prompt.allow')}
          onPress={onAllow}
          className="grow"
        />
        {onDismiss && (
          <Button
            size="small"
            variant="secondary"
            label={t('prompt.dismiss')}
            onPress={onDismiss}
            className="grow"
          />
        )}
      </View>
    </Card>
  );
}
