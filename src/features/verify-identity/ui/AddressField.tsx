import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FontScaleLimit, TextField } from '@/shared/ui';

import { parsePhoneInput } from '../model/address-input';
import { formatExampleNumber } from '../model/countries';
import type { AddressForm } from '../model/use-address-form';
import { CountryPicker } from './CountryPicker';

const INPUT_PROPS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

export function AddressField({ form }: { form: AddressForm }): ReactNode {
  const { channel, control } = form;
  const { t } = useTranslation('account');
  const { field: countryField } = useController({ control, name: 'countryCode' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: channel,
    rules: { required: t(`address.${channel}.required`) },
  });

  /** Autofill and paste enter a number with its own calling code, which moves to the picker. */
  function changePhone(text: string): void {
    const phoneNumber = text.includes('+') ? parsePhoneInput(text, countryField.value) : undefined;
    const countryCode = phoneNumber?.getPossibleCountries()[0];
    if (countryCode) countryField.onChange(countryCode);
    onChange(countryCode ? phoneNumber.nationalNumber : text);
  }

  // The limit keeps a whole phone number visible beside its calling code.
  return (
    <FontScaleLimit>
      <TextField
        {...INPUT_PROPS[channel]}
        ref={ref}
        label={t(`address.${channel}.label`)}
        hint={t('address.privacyHint')}
        placeholder={
          channel === 'phone'
            ? formatExampleNumber(countryField.value)
            : t('address.email.placeholder')
        }
        error={fieldState.error?.message}
        leading={
          channel === 'phone' && (
            <CountryPicker value={countryField.value} onChange={countryField.onChange} />
          )
        }
        value={value}
        onChangeText={channel === 'phone' ? changePhone : onChange}
        onSubmitEditing={form.submitForm}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FontScaleLimit>
  );
}
