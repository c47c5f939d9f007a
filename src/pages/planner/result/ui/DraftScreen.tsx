import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlan, PlanMapLayout } from '@/entities/plan';
import type { AssistantAnswers, AssistantDraft } from '@/shared/api';
import { Badge, BottomBar, Button, Sheet, Text } from '@/shared/ui';

import { AdjustForm } from './AdjustForm';

interface DraftScreenProps {
  draft: AssistantDraft;
  onAdjust(changes: AssistantAnswers): void;
  onUse(): void;
}

export function DraftScreen({ draft, onAdjust, onUse }: DraftScreenProps): ReactNode {
  const { t } = useTranslation('planner');
  const [isAdjusting, setIsAdjusting] = useState(false);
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
        <Badge tone="primary" icon={Sparkles} label={t('draft.badge')} />
      </View>
      <Text variant="label" color="foreground-muted">
        {[describePlan(draft, draft.type), groupText].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
  const footer = (
    <BottomBar className="flex-row">
      <Button
        variant="secondary"
        label={t('draft.adjust')}
        onPress={() => setIsAdjusting(true)}
        className="flex-[3]"
      />
      <Button label={t('draft.use')} onPress={onUse} className="flex-[5]" />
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
