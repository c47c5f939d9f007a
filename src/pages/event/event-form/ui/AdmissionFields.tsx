import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/features/pick-currency';
import { getCurrencySymbol } from '@/shared/lib/money';
import { SelectField, SwitchRow, Text } from '@/shared/ui';

import type { EventFormValues } from '../model/form-schema';
import { FieldRow } from './FieldRow';
import { FormSection } from './FormSection';
import { FormTextField } from './FormTextField';

export function AdmissionFields(): ReactNode {
  const { t } = useTranslation('event');
  const { control } = useFormContext<EventFormValues>();
  const currency = useController({ control, name: 'currency', rules: { deps: 'price' } });
  const isPaid = useController({ control, name: 'isPaid', rules: { deps: 'price' } });
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  return (
    <FormSection title={t('form.peopleAndMoney')}>
      <FieldRow layout="equal">
        <FormTextField
          name="capacity"
          label={t('form.capacity')}
          placeholder={t('form.capacityPlaceholder')}
          hint={t('form.capacityHint')}
          inputMode="numeric"
        />
        <SelectField
          label={t('form.currency')}
          value={currency.field.value}
          onPress={() => setIsCurrencySheetOpen(true)}
        />
      </FieldRow>
      <SwitchRow
        icon={Ticket}
        label={t('form.isPaid')}
        description={t('form.isPaidDescription')}
        value={isPaid.field.value}
        onChange={isPaid.field.onChange}
      />
      {isPaid.field.value && (
        <FormTextField
          name="price"
          label={t('form.price')}
          inputMode="decimal"
          leading={<Text color="foreground-muted">{getCurrencySymbol(currency.field.value)}</Text>}
        />
      )}
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        value={currency.field.value}
        onSelect={currency.field.onChange}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </FormSection>
  );
}
