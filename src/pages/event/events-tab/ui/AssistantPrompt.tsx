import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SHADOWS } from '@/shared/config';
import { Icon, Text, Touchable } from '@/shared/ui';

export function AssistantPrompt(): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('Planner')}
      className="mx-4 mb-3.5 mt-1.5 min-h-12 flex-row items-center gap-3 rounded-full border border-border bg-card px-4 py-2"
      style={SHADOWS.card}
    >
      <Icon icon={Sparkles} color="primary" />
      <Text color="foreground-muted" className="flex-1">
        {t('list.assistantPrompt')}
      </Text>
    </Touchable>
  );
}
