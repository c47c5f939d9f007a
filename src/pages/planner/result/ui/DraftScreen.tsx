import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlan, PlanMapLayout } from '@/entities/plan';
import type { AssistantAnswers, AssistantDraft } from '@/shared/api';
import { formatDateRange } from '@/shared/lib/dates';
import { Badge, BottomBar, Button, Sheet, Text, useIsLargeText } from '@/shared/ui';

import { AdjustForm } from './AdjustForm';

interface DraftScreenProps {
  draft: AssistantDraft;
  onAdjust(changes: AssistantAnswers): void;
  onUse(): void;
}

export function DraftScreen({ draft, onAdjust, onUse }: DraftScreenProps): ReactNode {
  const { t } = useTranslation('planner');
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isLargeText = useIsLargeText();
  const dateText = formatDateRange(draft.days[0]!.date, draft.days.at(-1)!.date, {
    hasWeekdays: true,
  });
  const groupText = draft.groupSize && t('people', { count: draft.groupSize });

  function submitChanges(changes: AssistantAnswers): void {
    setIsAdjusting(false);
    onAdjust(changes);
  }

  const heading = (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="section" className="flex-1">
          {draft.title}
        </Text>
        {!isLargeText && <Badge tone="primary" icon={Sparkles} label={t('draft.badge')} />}
      </View>
      <Text variant="label" weight="medium">
        {[dateText, groupText].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="label" color="foreground-muted">
        {describePlan(draft, draft.type)}
      </Text>
    </View>
  );
  const footer = (
    <BottomBar className="flex-row">
      <Button
        variant="secondary"
        label={t('draft.adjust')}
        onPress={() => setIsAdjusting(true)}
        className="grow"
      />
      <Button label={t('draft.use')} onPress={onUse} className="shrink grow-[4]" />
    </BottomBar>
  );

  return (
    <>
      <PlanMapLayout plan={draft} type={draft.type} heading={heading} footer={footer} />
      <Sheet isOpen={isAdjusting} title={t('adjust.title')} onClose={() => setIsAdjusting(false)}>
        <AdjustForm draft={draft} onSubmit={submitChanges} />
      </Sheet>
    </>
  );
}
