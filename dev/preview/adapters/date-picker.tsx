import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FONT_FAMILIES, RADII } from '@/shared/config';
import type { DatePickerAdapters, DatePickerProps } from '@/shared/device';
import { Button, ColorSchemeContext, Sheet, useThemeColors } from '@/shared/ui';

/** The browser's own date or time input, in a sheet. */
function PreviewDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const colorScheme = use(ColorSchemeContext);
  const [input, setInput] = useState({ value: props.initialValue, isValid: true });

  return (
    <Sheet isOpen isContentDraggable={false} title={props.title} onClose={props.onCancel}>
      <input
        data-testid="date-picker"
        aria-label={props.title}
        required
        type={props.mode}
        min={props.minimumDate}
        max={props.maximumDate}
        defaultValue={props.initialValue}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={{
          padding: 20,
          border: 0,
          borderRadius: RADII.card,
          background: colors.surface,
          color: colors.foreground,
          colorScheme,
          outlineColor: colors.primary,
          font: `22px ${FONT_FAMILIES.semibold}`,
        }}
      />
      <Button
        label={t('actions.done')}
        isDisabled={!input.isValid}
        onPress={() => props.onConfirm(input.value)}
      />
    </Sheet>
  );
}

export const previewDatePickerAdapters: DatePickerAdapters = { DatePicker: PreviewDatePicker };
