import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place, PlaceSearchResult } from '@/shared/api';
import { ListRow, Sheet } from '@/shared/ui';

import { formatResultArea, suggestSpotLabel } from '../model/search-result-text';
import type { PlaceSelection } from '../model/selection';
import type { SearchCenter } from '../model/use-place-search';
import { CurrentLocationRow } from './CurrentLocationRow';
import { PinPicker } from './PinPicker';
import { PlaceDetails } from './PlaceDetails';
import { PlaceSearch } from './PlaceSearch';

export interface PlacePickerProps {
  value?: Place | null;
  /** `timezone` is undefined if only the label of `value` was edited. */
  onChange(place: Place, timezone?: string): void;
  /** Adds an action that removes `value`. */
  onClear?(): void;
  /** Results close to this point rank higher. */
  near?: SearchCenter;
  /** Adds a map pin, and a step that names the spot, such as "Munich Central Station". */
  isExact?: boolean;
}

interface PlaceSheetProps extends PlacePickerProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
}

function renameSelection(selection: PlaceSelection, label: string): PlaceSelection {
  return { ...selection, place: { ...selection.place, label } };
}

function PlacePicker({
  value,
  onChange,
  onClear,
  onClose,
  near,
  isExact = false,
}: Omit<PlaceSheetProps, 'isOpen' | 'title'>): ReactNode {
  const { t } = useTranslation('place');
  const [selection, setSelection] = useState<PlaceSelection | null>(
    isExact && value ? { place: value, title: value.label } : null,
  );
  const [isPinning, setIsPinning] = useState(false);

  function confirmPlace(place: Place, timezone?: string): void {
    onClose();
    onChange(place, timezone);
  }

  function clearPlace(): void {
    onClose();
    onClear?.();
  }

  function selectResult(result: PlaceSearchResult, query: string): void {
    const { label, lat, lng, timezone } = result;
    if (!isExact) return confirmPlace({ label, lat, lng }, timezone);

    const place = { label: suggestSpotLabel(query, result), lat, lng };
    setSelection({ place, title: label, area: formatResultArea(result, []), timezone });
  }

  function selectCurrentLocation(current: PlaceSelection): void {
    if (isExact) setSelection(current);
    else confirmPlace(current.place, current.timezone);
  }

  function startMovingPin(label: string): void {
    setSelection(selection && renameSelection(selection, label));
    setIsPinning(true);
  }

  function selectPin(pin: PlaceSelection): void {
    // A saved or typed label stays. A label that only names the previous town does not.
    const isTownLabel = selection?.area !== undefined && selection.place.label === selection.title;
    setSelection(selection && !isTownLabel ? renameSelection(pin, selection.place.label) : pin);
    setIsPinning(false);
  }

  if (isPinning) {
    return (
      <PinPicker
        initialPoint={selection?.place ?? value ?? near}
        onSelect={selectPin}
        onCancel={() => setIsPinning(false)}
      />
    );
  }

  const clearAction =
    value && onClear ? (
      <ListRow
        isDestructive
        icon={MapPinOff}
        title={t('clear', { label: value.label })}
        numberOfLines={2}
        hasChevron={false}
        onPress={clearPlace}
      />
    ) : undefined;

  return selection ? (
    <PlaceDetails
      selection={selection}
      actions={clearAction}
      onChangeTown={() => setSelection(null)}
      onMovePin={startMovingPin}
      onConfirm={(place) => confirmPlace(place, selection.timezone)}
    />
  ) : (
    <PlaceSearch
      near={near ?? value}
      isExact={isExact}
      actions={
        <>
          <CurrentLocationRow isExact={isExact} onSelect={selectCurrentLocation} />
          {isExact && (
            <ListRow icon={MapIcon} title={t('pin.action')} onPress={() => setIsPinning(true)} />
          )}
          {clearAction}
        </>
      }
      onSelect={selectResult}
    />
  );
}

export function PlaceSheet({ isOpen, title, ...pickerProps }: PlaceSheetProps): ReactNode {
  return (
    <Sheet
      isTall
      isContentDraggable={!pickerProps.isExact}
      isOpen={isOpen}
      onClose={pickerProps.onClose}
      title={title}
    >
      <PlacePicker {...pickerProps} />
    </Sheet>
  );
}
