import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestSchemas, type Place } from '@/shared/api';
import { Button, ListRow, TextField } from '@/shared/ui';

export interface PlaceSelection {
  place: Place;
  /** The town, or the label that the place had before this edit. */
  title: string;
  area?: string;
  timezone?: string;
}

interface PlaceDetailsProps {
  selection: PlaceSelection;
  actions?: ReactNode;
  onChangeTown(): void;
  onConfirm(place: Place): void;
}

/** Lets the user name an exact spot in the selected town. */
export function PlaceDetails({
  selection: { place, title, area },
  actions,
  onChangeTown,
  onConfirm,
}: PlaceDetailsProps): ReactNode {
  const { t } = useTranslation('place');
  const [label, setLabel] = useState(place.label);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedLabel = label.trim();

  function submitLabel(): void {
    setIsSubmitted(true);
    if (trimmedLabel) onConfirm({ ...place, label: trimmedLabel });
  }

  return (
    <View className="gap-4 px-4">
      <ListRow
        icon={MapPin}
        title={title}
        subtitle={area}
        numberOfLines={2}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={t('details.change')}
            aria-label={t('details.changeLabel')}
            onPress={onChangeTown}
          />
        }
      />
      <TextField
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        label={t('details.label')}
        hint={t('details.hint')}
        error={isSubmitted && !trimmedLabel ? t('details.labelRequired') : undefined}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
        maxLength={requestSchemas.createEventBodyOriginLabelMax}
      />
      <Button label={t('details.confirm')} onPress={submitLabel} />
      {actions}
    </View>
  );
}
