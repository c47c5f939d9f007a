import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '@/shared/api';
import { Illustration, SectionHeader, Text } from '@/shared/ui';

export function GroupSummary({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('event');

  return (
    <View className="gap-5 pb-1">
      <View className="items-center gap-1.5 px-4">
        <Illustration name="people" size={120} />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {group.name}
        </Text>
        <Text color="foreground-muted" className="text-center">
          {t('groups.usage')}
        </Text>
      </View>
      <SectionHeader title={t('people', { count: group.members.length })} />
    </View>
  );
}
