import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { requestSchemas, type Place } from '@/shared/api';
import { Button, ListRow, TextField } from '@/shared/ui';

import type { PlaceSelection } from '../model/selection';

interface PlaceDetailsProps {
  selection: PlaceSelection;
  actions?: ReactNode;
  onChangeTown(): void;
  /** `label` is the text that the user has typed so far. */
  onMovePin(label: string): void;
  onConfirm(place: Place): void;
}

/** Lets the user name an exact spot in the selected town. */
export function PlaceDetails({
  selection: { place, title, area },
  actions,
  onChangeTown,
  onMovePin,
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

  // On a small phone the keyboard covers the buttons, so the content scrolls.
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-12">
      <ListRow
        icon={MapPin}
        title={title}
        subtitle={area}
        numberOfLines={2}
        detail={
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
      <View className="gap-2.5">
        <Button label={t('details.confirm')} onPress={submitLabel} />
        <Button
          variant="secondary"
          icon={MapIcon}
          label={t('details.movePin')}
          onPress={() => onMovePin(label)}
        />
      </View>
      {actions}
    </ScrollView>
  );
}
