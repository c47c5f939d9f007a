import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/shared/ui';

import { openSosSheet } from '../model/alert-store';
import { describeResponders, getAlertTitle } from '../model/alert-text';
import { useSosAlerts } from '../model/use-sos-alerts';

/** Stays above every screen while an SOS is unresolved. A press shows each alert in turn. */
export function SosBar(): ReactNode {
  const { t } = useTranslation('sos');
  const alerts = useSosAlerts();
  const [alert] = alerts;
  if (!alert) return null;

  const status =
    alert.isOwn && alert.responders.length > 0 ? describeResponders(alert) : getAlertTitle(alert);
  const textProps = {
    variant: 'label',
    weight: 'semibold',
    color: 'on-danger',
    maxFontSizeMultiplier: 1.3,
  } as const;

  return (
    <Touchable
      onPress={() => alerts.forEach(({ id }) => openSosSheet(id))}
      className="mx-4 mb-1 min-h-11 flex-row items-center gap-2 rounded-full bg-danger pl-4 pr-3"
    >
      <Icon icon={Siren} size={18} color="on-danger" />
      <Text {...textProps} aria-live="assertive" numberOfLines={1} className="flex-1">
        {t('bar', { status })}
      </Text>
      {alerts.length > 1 && (
        <Text {...textProps}>{t('barMore', { count: alerts.length - 1 })}</Text>
      )}
      <Icon icon={ChevronRight} size={18} color="on-danger" />
    </Touchable>
  );
}
