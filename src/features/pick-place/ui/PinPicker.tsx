import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSIENT_QUERY_OPTIONS, useGetMe, useGetNearestPlace } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import { MapView } from '@/shared/map';
import { Button, FontScaleLimit, ListRow } from '@/shared/ui';

import { selectPoint, type PlaceSelection } from '../model/selection';
import type { SearchCenter } from '../model/use-place-search';

const INITIAL_ZOOM = 9.5;

/** Its tip is at the centre of its parent. */
function CenterPin(): ReactNode {
  return (
    <View pointerEvents="none" className="absolute bottom-1/2 left-0 right-0 items-center">
      <View
        className="h-8 w-8 items-center justify-center rounded-full bg-primary"
        style={SHADOWS.control}
      >
        <View className="h-2.5 w-2.5 rounded-full bg-on-primary" />
      </View>
      <View className="-mt-px h-4 w-[3px] rounded-b-full bg-primary" />
    </View>
  );
}

interface PinPickerProps {
  initialPoint: SearchCenter;
  onSelect(selection: PlaceSelection): void;
  onCancel(): void;
}

export function PinPicker({ initialPoint, onSelect, onCancel }: PinPickerProps): ReactNode {
  const { t } = useTranslation(['place', 'common']);
  const insets = useSafeAreaInsets();
  const homePlace = useGetMe().data?.homePlace;
  const center = initialPoint ?? homePlace;
  const [point, setPoint] = useState(center);
  const townQuery = useGetNearestPlace(
    { lat: point?.lat ?? 0, lng: point?.lng ?? 0 },
    { query: { ...TRANSIENT_QUERY_OPTIONS, enabled: Boolean(point) } },
  );
  const selection = point && selectPoint(point, townQuery.data);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-1">
        <MapView
          camera={center ? { kind: 'center', center, zoom: INITIAL_ZOOM } : null}
          onViewportChange={(viewport) => setPoint(viewport.center)}
        />
        <CenterPin />
      </View>
      <FontScaleLimit>
        <View className="gap-1 px-4 pb-3 pt-1">
          <ListRow
            icon={MapPin}
            title={selection?.title ?? t('pin.defaultLabel')}
            subtitle={t('pin.hint')}
            numberOfLines={1}
          />
          <View className="flex-row gap-2.5">
            <Button
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={onCancel}
              className="grow"
            />
            <Button
              label={t('pin.confirm')}
              isDisabled={!selection}
              onPress={() => selection && onSelect(selection)}
              className="shrink grow-[4]"
            />
          </View>
        </View>
      </FontScaleLimit>
    </View>
  );
}
