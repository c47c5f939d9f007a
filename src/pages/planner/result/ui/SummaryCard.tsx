import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { EventCover } from '@/entities/event';
import { formatDayCount } from '@/entities/plan';
import type { AssistantSummary } from '@/shared/api';
import { formatTimeOfDay, formatWeekdayDate } from '@/shared/lib/dates';
import { Badge, Card, FontScaleLimit, Text } from '@/shared/ui';

interface SummaryCardProps {
  text: string;
  summary: AssistantSummary;
}

/** The user's text, and the facts that the assistant has read from it or got as answers. */
export function SummaryCard({ text, summary }: SummaryCardProps): ReactNode {
  const { t } = useTranslation(['planner', 'event']);
  const { type, dayCount, groupSize, startDate, startTime, origin } = summary;
  const facts = [
    { icon: Sun, label: dayCount && formatDayCount(dayCount, type) },
    { icon: Users, label: groupSize && t('people', { count: groupSize }) },
    { icon: Calendar, label: startDate && formatWeekdayDate(startDate) },
    { icon: Clock, label: startTime && formatTimeOfDay(startTime) },
    { icon: MapPin, label: origin?.label },
  ];
  const badges = facts.flatMap(({ icon, label }, factIndex) =>
    label ? (
      <Animated.View key={factIndex} entering={FadeIn} style={{ maxWidth: '100%' }}>
        <Badge tone="primary" icon={icon} label={label} />
      </Animated.View>
    ) : (
      []
    ),
  );

  return (
    <Card padding="none">
      <EventCover event={{ id: type, type }} className="h-40 p-3">
        <FontScaleLimit>
          <Badge isSolid icon={Sparkles} label={t(`event:types.${type}`)} />
        </FontScaleLimit>
      </EventCover>
      <View className="gap-2.5 px-4 py-3.5">
        <Text numberOfLines={4}>{t('quotedText', { text })}</Text>
        {badges.length > 0 && <View className="flex-row flex-wrap gap-1.5">{badges}</View>}
      </View>
    </Card>
  );
}
