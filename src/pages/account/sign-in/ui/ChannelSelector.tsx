import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeChannel } from '@/shared/api';
import { SegmentedControl } from '@/shared/ui';

const CHANNEL_ICONS = { email: Mail, phone: Smartphone };

interface ChannelSelectorProps {
  channels: CodeChannel[];
  value: CodeChannel;
  onChange(channel: CodeChannel): void;
}

export function ChannelSelector({ channels, ...controlProps }: ChannelSelectorProps): ReactNode {
  const { t } = useTranslation('account');
  if (channels.length < 2) return null;

  return (
    <SegmentedControl
      {...controlProps}
      label={t('signIn.methodLabel')}
      options={channels.map((channel) => ({
        value: channel,
        label: t(`methods.${channel}`),
        icon: CHANNEL_ICONS[channel],
      }))}
    />
  );
}
