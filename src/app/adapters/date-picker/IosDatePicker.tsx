import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DatePickerProps } from '@/shared/device';
import { Button, Sheet, useThemeColors } from '@/shared/ui';

import { formatPickerValue, getPickerBounds, parsePickerValue } from './picker-values';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { mode, title, initialValue, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [date, setDate] = useState(() => parsePickerValue(mode, initialValue));

  return (
    <Sheet isOpen isContentDraggable={false} title={title} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          {...getPickerBounds(props)}
          accentColor={colors.primary}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </View>
      <Button label={t('actions.done')} onPress={() => onConfirm(formatPickerValue(mode, date))} />
    </Sheet>
  );
}
