import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui';

export function TripHistoryButtons({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('history');
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon={Play}
        label={t('replay.title')}
        className="min-w-[45%] grow"
        onPress={() => navigation.navigate('Replay', { eventId })}
      />
      <Button
        variant="soft"
        icon={ChartNoAxesColumn}
        label={t('summary.title')}
        className="min-w-[45%] grow"
        onPress={() => navigation.navigate('TripSummary', { eventId })}
      />
    </View>
  );
}
