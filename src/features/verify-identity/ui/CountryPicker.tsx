import type { CountryCode } from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, OptionSheet, Text, Touchable, type SheetOption } from '@/shared/ui';

import { getCountry, listCountries } from '../model/countries';

interface CountryPickerProps {
  value: CountryCode;
  onChange(countryCode: CountryCode): void;
}

function listCountryOptions(): SheetOption<CountryCode>[] {
  return listCountries().map(({ code, name, callingCode }) => ({
    value: code,
    label: name,
    description: callingCode,
    keywords: code,
  }));
}

/** The calling code at the start of the phone number field. */
export function CountryPicker({ value, onChange }: CountryPickerProps): ReactNode {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  const { name, callingCode } = getCountry(value);

  return (
    <>
      <Touchable
        aria-label={t('address.countryLabel', { name, callingCode })}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-1 self-stretch border-r border-border-strong pr-2.5"
      >
        <Text variant="control" weight="medium" isTabular>
          {callingCode}
        </Text>
        <Icon icon={ChevronDown} size={16} color="foreground-subtle" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('address.countryTitle')}
        searchLabel={t('address.countrySearch')}
        options={isOpen ? listCountryOptions() : []}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
