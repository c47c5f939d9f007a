import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../content/ListRow';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { Icon, type IconComponent } from '../primitives/Icon';
import { filterOptions } from './filter-options';
import { Sheet, type SheetProps } from './Sheet';
import { SheetList } from './SheetList';

export interface SheetOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** Hidden text that the search also matches. */
  keywords?: string;
  icon?: IconComponent;
  leading?: ReactNode;
}

interface OptionSheetProps<Value extends string> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  options: readonly SheetOption<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Adds a search field with this label, and makes the sheet tall and its list virtualised. */
  searchLabel?: string;
}

interface SearchableOptionsProps<Value extends string> {
  options: readonly SheetOption<Value>[];
  searchLabel: string;
  renderOption(option: SheetOption<Value>): ReactElement;
}

function SearchableOptions<Value extends string>({
  options,
  searchLabel,
  renderOption,
}: SearchableOptionsProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      <SheetList
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            title={t('states.noMatchesTitle')}
            message={t('states.noMatchesMessage')}
          />
        }
      />
    </>
  );
}

/** A single choice. Each option has the role `radio`, and a choice closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  searchLabel,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function renderOption(option: SheetOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.leading}
        trailing={isSelected && <Icon icon={Check} color="primary" strokeWidth={2.5} />}
        hasChevron={false}
        onPress={() => {
          sheetProps.onClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} isTall={Boolean(searchLabel)}>
      {searchLabel ? (
        <SearchableOptions
          options={options}
          searchLabel={searchLabel}
          renderOption={renderOption}
        />
      ) : (
        <View role="radiogroup">{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}
