import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNearestPlace } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, ListRow, PermissionNotice, Spinner } from '@/shared/ui';

import { selectPoint, type PlaceSelection } from '../model/selection';

type LocationFailure = 'denied' | 'servicesOff' | 'noFix';

async function selectCurrentPlace(isExact: boolean): Promise<PlaceSelection | LocationFailure> {
  const { location } = getDevice();
  const access = await location.requestForegroundAccess();
  if (access === 'denied' || access === 'servicesOff') return access;
  const position = await location.getCurrentPosition();
  if (!position) return 'noFix';

  const townRequest = getNearestPlace({ lat: position.lat, lng: position.lng });
  // The user names an exact spot in the next step, so it works without the town.
  if (isExact) return selectPoint(position, await townRequest.catch(() => undefined));
  const { label, lat, lng, timezone } = await townRequest;
  return { place: { label, lat, lng }, title: label, timezone };
}

interface CurrentLocationRowProps {
  /** If false, the selection is the nearest town's centre and not the user's position. */
  isExact: boolean;
  onSelect(selection: PlaceSelection): void;
}

export function CurrentLocationRow({ isExact, onSelect }: CurrentLocationRowProps): ReactNode {
  const { t } = useTranslation('place');
  const {
    mutate,
    data: result,
    error,
    isPending,
  } = useMutation({ mutationFn: selectCurrentPlace });

  function locateUser(): void {
    mutate(isExact, {
      onSuccess: (selection) => typeof selection === 'object' && onSelect(selection),
    });
  }

  return (
    <>
      <ListRow
        icon={LocateFixed}
        title={t('current.action')}
        trailing={isPending ? <Spinner /> : undefined}
        isDisabled={isPending}
        onPress={locateUser}
      />
      {result === 'denied' && (
        <PermissionNotice title={t('current.deniedTitle')} message={t('current.denied')} />
      )}
      {(result === 'servicesOff' || result === 'noFix') && (
        <Banner tone="warning" message={t(`current.${result}`)} />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
