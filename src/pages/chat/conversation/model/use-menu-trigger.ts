import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import type { Message } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib/haptics';

import { ChatContext } from './chat-context';
import { openLink } from './open-link';
import { splitLinks } from './split-links';

interface MenuTrigger {
  /** Undefined for a message without content, which has no menu. */
  openMenu?(): void;
  /** Offers the menu and the links as actions. VoiceOver cannot focus a link inside the element. */
  accessibilityProps: AccessibilityProps;
}

export function useMenuTrigger(message: Message): MenuTrigger {
  const { t } = useTranslation('chat');
  const { openSheet } = use(ChatContext);
  const linkActions = useMemo(
    () =>
      splitLinks(message.body).flatMap(({ text, url }) => (url ? { name: url, label: text } : [])),
    [message.body],
  );

  function openMenu(): void {
    triggerHaptic('selection');
    openSheet?.({ name: 'menu', messageId: message.id });
  }

  if (message.deletedAt || message.state === 'cancelled') return { accessibilityProps: {} };
  return {
    openMenu,
    accessibilityProps: {
      accessible: true,
      accessibilityActions: [{ name: 'openMenu', label: t('menu.title') }, ...linkActions],
      onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
        actionName === 'openMenu' ? openMenu() : openLink(actionName),
    },
  };
}
