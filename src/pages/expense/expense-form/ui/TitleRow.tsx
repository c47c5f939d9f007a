import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/entities/expense';
import { ExpenseCategory, requestSchemas } from '@/shared/api';
import { FontScaleLimit, IconTile, OptionSheet, Text, TextInput, Touchable } from '@/shared/ui';

import { useExpenseField } from '../model/form-context';
import { suggestCategory } from '../model/suggest-category';

export function TitleRow(): ReactNode {
  const { t } = useTranslation('expense');
  const { ref: titleRef, ...title } = useExpenseField('title');
  const pickedCategory = useExpenseField('category');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const category = pickedCategory.value ?? suggestCategory(title.value);
  const categoryName = t(`categories.${category}`);

  return (
    <View className="flex-row items-center gap-2 pb-2.5">
      <Touchable
        aria-label={t('form.categoryValue', { category: categoryName })}
        onPress={() => setIsSheetOpen(true)}
        className="mt-2.5 h-11 w-11 justify-center"
      >
        <IconTile icon={CATEGORY_ICONS[category]} />
      </Touchable>
      <View className="flex-1">
        <FontScaleLimit>
          <TextInput
            ref={titleRef}
            aria-label={t('form.title')}
            placeholder={t('form.titlePlaceholder')}
            weight="semibold"
            enterKeyHint="done"
            maxLength={requestSchemas.createExpenseBodyTitleMax}
            value={title.value}
            onChangeText={title.onChange}
            className="z-10 -mb-3 min-h-11 p-0"
          />
        </FontScaleLimit>
        {title.errorMessage ? (
          <Text role="alert" variant="label" color="danger">
            {title.errorMessage}
          </Text>
        ) : (
          <Text aria-hidden variant="label" color="foreground-muted">
            {categoryName}
          </Text>
        )}
      </View>
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('form.category')}
        options={Object.values(ExpenseCategory).map((value) => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category}
        onChange={pickedCategory.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
