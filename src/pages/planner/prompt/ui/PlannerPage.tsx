import { useIsFocused } from '@react-navigation/native';
import { getLocales } from 'expo-localization';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover } from '@/entities/event';
import { requestSchemas } from '@/shared/api';
import { getDeviceTimezone, getToday } from '@/shared/lib/dates';
import { useDiscardGuard, type PageProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Chip,
  Header,
  Icon,
  OfflineBanner,
  Screen,
  SectionHeader,
  Text,
  TextField,
  Touchable,
  useIsLargeText,
} from '@/shared/ui';

const TYPE_HINTS = ['roadTrip', 'trek', 'workshop', 'other'] as const;
type TypeHint = (typeof TYPE_HINTS)[number];

export function PlannerPage({ navigation }: PageProps<'Planner'>): ReactNode {
  const { t } = useTranslation(['planner', 'event']);
  const [text, setText] = useState('');
  const [typeHint, setTypeHint] = useState<TypeHint>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const description = text.trim();
  const isLargeText = useIsLargeText();
  const isFocused = useIsFocused();
  const isExample = TYPE_HINTS.some((type) => description === t(`examples.${type}`));
  useDiscardGuard(isFocused && description !== '' && !isExample);

  function submitDescription(): void {
    setIsSubmitted(true);
    if (!description) return;
    navigation.navigate('PlannerResult', {
      request: {
        text: description,
        typeHint,
        referenceDate: getToday(),
        timezone: getDeviceTimezone(),
        locale: getLocales()[0].languageTag,
      },
      understood: {
        title: description.replace(/\s+/g, ' ').slice(0, requestSchemas.createEventBodyTitleMax),
        type: typeHint,
      },
    });
  }

  function renderExample(type: TypeHint): ReactNode {
    const example = t(`examples.${type}`);
    function selectExample(): void {
      setText(example);
      setTypeHint(type);
    }
    return (
      <Touchable key={type} onPress={selectExample} className="flex-row items-center gap-3 py-1.5">
        {!isLargeText && (
          <EventCover event={{ id: type, type }} className="h-12 w-12 rounded-control" />
        )}
        <Text className="flex-1">{example}</Text>
        <Icon icon={ArrowUpLeft} size={18} color="foreground-subtle" />
      </Touchable>
    );
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} />}
      footer={
        <BottomBar>
          <Button icon={Sparkles} label={t('prompt.submit')} onPress={submitDescription} />
        </BottomBar>
      }
    >
      <OfflineBanner message={t('prompt.offline')} />
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('prompt.heading')}
        </Text>
        <Text color="foreground-muted">{t('prompt.message')}</Text>
      </View>
      <View className="gap-2">
        <TextField
          multiline
          isLabelHidden
          label={t('prompt.label')}
          placeholder={t('prompt.placeholder')}
          error={isSubmitted && !description ? t('prompt.required') : undefined}
          maxLength={requestSchemas.draftPlanBodyTextMax}
          value={text}
          onChangeText={setText}
        />
        <View
          role="radiogroup"
          aria-label={t('prompt.type')}
          className="flex-row flex-wrap gap-x-2"
        >
          {TYPE_HINTS.map((type) => (
            <Chip
              key={type}
              label={t(`event:types.${type}`)}
              isSelected={type === typeHint}
              onPress={() => setTypeHint(type === typeHint ? undefined : type)}
            />
          ))}
        </View>
      </View>
      <View className="gap-1">
        <SectionHeader title={t('prompt.examples')} className="mb-1 mt-2" />
        {TYPE_HINTS.map(renderExample)}
      </View>
    </Screen>
  );
}
