import { useRef, type ReactNode } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Field, TextField } from '@/shared/ui';

import type { ListDraft, ListKind } from '../../model/list-draft';
import { ITEM_COUNT_LIMITS, MAX_LINE_LENGTH } from '../../model/message-limits';

/** One field per option or item. Typing in the last field adds another, and blank ones are ignored. */
export function ListItemFields({
  control,
  kind,
}: {
  control: Control<ListDraft>;
  kind: ListKind;
}): ReactNode {
  const { t } = useTranslation('chat');
  const { fields, append } = useFieldArray({ control, name: 'items' });
  const inputs = useRef<(TextInput | null)[]>([]);
  const { min, max } = ITEM_COUNT_LIMITS[kind];

  /** Reports too few items on the first blank field. */
  function validateItem(index: number, { items }: ListDraft): true | string {
    const texts = items.map((item) => item.text.trim());
    return (
      texts.filter(Boolean).length >= min ||
      index !== texts.indexOf('') ||
      t(`${kind}.itemsRequired`)
    );
  }

  return (
    <Field
      label={t(`${kind}.itemsLabel`)}
      hint={fields.length === max ? t(`${kind}.limit`, { limit: max }) : undefined}
    >
      <View className="gap-2">
        {fields.map(({ id }, index) => (
          <Controller
            key={id}
            control={control}
            name={`items.${index}.text`}
            rules={{ validate: (_text, list) => validateItem(index, list) }}
            render={({ field, fieldState }) => (
              <TextField
                ref={(input) => {
                  inputs.current[index] = input;
                }}
                isLabelHidden
                label={t(`${kind}.itemLabel`, { number: index + 1 })}
                placeholder={t(`${kind}.itemLabel`, { number: index + 1 })}
                value={field.value}
                onChangeText={(text) => {
                  field.onChange(text);
                  if (index === fields.length - 1 && fields.length < max)
                    append({ text: '' }, { shouldFocus: false });
                }}
                maxLength={MAX_LINE_LENGTH}
                error={fieldState.error?.message}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              />
            )}
          />
        ))}
      </View>
    </Field>
  );
}
