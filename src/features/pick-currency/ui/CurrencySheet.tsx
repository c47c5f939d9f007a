import { data as currencyRecords } from 'currency-codes';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/shared/ui';

/** ISO 4217 also lists metals, funds and units of account, in which nobody pays a bill. */
const NON_CASH_CODE_PATTERN = /^(X(?!AF|CD|CG|OF|PF)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)/;
const COMMON_CODES = ['EUR', 'USD', 'GBP', 'CHF', 'INR', 'JPY', 'AUD', 'CAD'];

interface CurrencySheetProps {
  isOpen: boolean;
  value: string;
  /** Listed before the common currencies. */
  preferredCodes?: string[];
  onSelect(currency: string): void;
  onClose(): void;
}

/** Lists `firstCodes` first, then the common currencies, then the others by code. */
function listCurrencyOptions(firstCodes: string[]): SheetOption[] {
  const rankedCodes = [...firstCodes, ...COMMON_CODES];
  const getRank = (code: string): number =>
    rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;

  return currencyRecords
    .filter(({ code }) => !NON_CASH_CODE_PATTERN.test(code))
    .sort((first, second) => getRank(first.code) - getRank(second.code))
    .map(({ code, currency, countries }) => ({
      value: code,
      label: code,
      description: currency,
      keywords: countries.join(' '),
    }));
}

export function CurrencySheet({
  value,
  preferredCodes,
  onSelect,
  ...sheetProps
}: CurrencySheetProps): ReactNode {
  const { t } = useTranslation('expense');
  const options = useMemo(
    () => listCurrencyOptions([value, ...(preferredCodes ?? [])]),
    [value, preferredCodes],
  );

  return (
    <OptionSheet
      {...sheetProps}
      title={t('currency.title')}
      searchLabel={t('currency.search')}
      options={options}
      value={value}
      onChange={onSelect}
    />
  );
}
