import { use } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import type { Message } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib/haptics';

import { ChatContext } from './chat-context';

interface MenuTrigger {
  /** Undefined for a message without content, which has no menu. */
  openMenu?(): void;
  /** Offers the menu to screen readers, as an action of the element that takes these props. */
  accessibilityProps: AccessibilityProps;
}

export function useMenuTrigger(message: Message): MenuTrigger {
  const { t } = useTranslation('chat');
  const { openSheet } = use(ChatContext);

  function openMenu(): void {
    triggerHaptic('selection');
    openSheet?.({ name: 'menu', messageId: message.id });
  }

  if (message.deletedAt || message.state === 'cancelled') return { accessibilityProps: {} };
  return {
    openMenu,
    accessibilityProps: {
      accessible: true,
      accessibilityActions: [{ name: 'openMenu', label: t('menu.title') }],
      onAccessibilityAction: openMenu,
    },
  };
}
