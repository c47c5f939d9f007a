import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetImportedRoute, type Event } from '@/shared/api';
import { ActionSheet, IconButton } from '@/shared/ui';

import { importRoute, removeRoute } from '../model/route-actions';
import { useGpxExport } from '../model/use-gpx-export';

/** The action of a floating Header. It opens the export, and for an organiser also the import. */
export function GpxButton({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('history');
  const [isOpen, setIsOpen] = useState(false);
  const { exportGpx, isExporting } = useGpxExport(event);
  const route = useGetImportedRoute(event.id).data?.route;
  const canImport = event.permissions.includes('editEvent');

  return (
    <>
      <IconButton
        variant="floating"
        icon={Share}
        label={t('gpx.menu')}
        isDisabled={isExporting}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('gpx.menu')}
        actions={[
          {
            icon: Share,
            label: t('gpx.export'),
            description: t('gpx.exportDescription'),
            onPress: exportGpx,
          },
          canImport && {
            icon: Route,
            label: t(route ? 'gpx.replace' : 'gpx.import'),
            description: t('gpx.importDescription'),
            onPress: () => void importRoute(event.id),
          },
          canImport &&
            route && {
              icon: Trash,
              label: t('gpx.remove'),
              description: route.name,
              isDestructive: true,
              onPress: () => void removeRoute(event.id, route),
            },
        ]}
      />
    </>
  );
}
