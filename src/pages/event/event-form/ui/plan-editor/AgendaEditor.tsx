import Clock from 'lucide-react-native/icons/clock';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeRange } from '@/entities/plan';
import { requestSchemas } from '@/shared/api';
import { Button, Card, DateTimeField, Icon, showToast, TextField } from '@/shared/ui';

import {
  createAgendaItem,
  moveAgendaItem,
  removeItem,
  replaceItem,
  type DayAgendaItem,
  type EditableDay,
} from '../../model/plan-days';
import { FieldRow } from '../FieldRow';
import { ExpandableRow } from './ExpandableRow';

const MAX_ITEM_COUNT =
  requestSchemas.createEventBodyPlanAgendaMax / requestSchemas.createEventBodyPlanDaysMax;

interface AgendaEditorProps {
  day: EditableDay;
  onChange(agenda: DayAgendaItem[]): void;
}

export function AgendaEditor({ day, onChange }: AgendaEditorProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const { agenda } = day;
  const sortedEntries = [...agenda.entries()].sort(([, first], [, second]) =>
    first.start.localeCompare(second.start),
  );

  function addAgendaItem(): void {
    if (agenda.length >= MAX_ITEM_COUNT)
      return showToast(t('editor.agendaLimit', { count: MAX_ITEM_COUNT }));
    onChange([...agenda, createAgendaItem(day)]);
    setExpandedIndex(agenda.length);
  }

  function removeAgendaItem(index: number): void {
    onChange(removeItem(agenda, index));
    setExpandedIndex(null);
  }

  function renderItem([index, item]: [number, DayAgendaItem]): ReactNode {
    const title = item.title.trim() || t('editor.defaultAgendaTitle');
    const changeItem = (changes: Partial<DayAgendaItem>): void =>
      onChange(replaceItem(agenda, index, changes));
    return (
      <ExpandableRow
        key={index}
        leading={<Icon icon={Clock} color="primary" />}
        title={title}
        subtitle={formatTimeRange(item)}
        isExpanded={index === expandedIndex}
        onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
      >
        <TextField
          autoFocus={!item.title}
          enterKeyHint="done"
          label={t('editor.agendaTitle')}
          placeholder={t('editor.defaultAgendaTitle')}
          maxLength={requestSchemas.createEventBodyPlanAgendaItemTitleMax}
          value={item.title}
          onChangeText={(text) => changeItem({ title: text })}
        />
        <FieldRow layout="equal">
          <DateTimeField
            mode="time"
            label={t('editor.from')}
            value={item.start}
            onChange={(start) => changeItem(moveAgendaItem(item, start))}
          />
          <DateTimeField
            mode="time"
            label={t('editor.until')}
            hint={item.end < item.start ? t('editor.nextDay') : undefined}
            value={item.end}
            onChange={(end) => changeItem({ end })}
          />
        </FieldRow>
        <Button
          size="small"
          variant="dangerText"
          label={t('common:actions.remove')}
          aria-label={t('editor.remove', { label: title })}
          onPress={() => removeAgendaItem(index)}
          className="self-end"
        />
      </ExpandableRow>
    );
  }

  return (
    <Card padding="rows">
      {sortedEntries.map(renderItem)}
      <Button
        variant="text"
        icon={ListPlus}
        label={t('editor.addAgendaItem')}
        onPress={addAgendaItem}
      />
    </Card>
  );
}
