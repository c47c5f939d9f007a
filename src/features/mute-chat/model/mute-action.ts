import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { receiveChatUpdate } from '@/entities/message';
import { setChatMute, type Chat } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { runRequest } from '@/shared/lib/run-request';
import type { SheetAction } from '@/shared/ui';

function saveMute(chatId: string, isMuted: boolean): void {
  void runRequest({
    async send() {
      await setChatMute(chatId, { isMuted });
      receiveChatUpdate({ chatId, isMuted });
    },
    successMessage: i18n.t(isMuted ? 'chat:options.muted' : 'chat:options.unmuted'),
  });
}

/** The menu action that toggles the chat's notifications. */
export function createMuteAction({ id, isMuted }: Chat): SheetAction {
  return isMuted
    ? { label: i18n.t('chat:options.unmute'), icon: Bell, onPress: () => saveMute(id, false) }
    : {
        label: i18n.t('chat:options.mute'),
        description: i18n.t('chat:options.muteDescription'),
        icon: BellOff,
        onPress: () => saveMute(id, true),
      };
}
