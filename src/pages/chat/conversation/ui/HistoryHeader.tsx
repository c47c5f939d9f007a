import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner, Touchable } from '@/shared/ui';

import type { MessageHistory } from '../model/use-conversation';
import { IconCaption } from './IconCaption';

/** Every state has the same height, so that a change of state does not shift the rows. */
export function HistoryHeader({ history }: { history: MessageHistory }): ReactNode {
  const { t } = useTranslation('chat');

  function renderState(): ReactNode {
    if (!history.hasOlderMessages) {
      return <IconCaption icon={Lock} text={t('conversation.historyStart')} />;
    }
    if (!history.hasFailed) return <Spinner />;
    return (
      <Touchable onPress={() => history.loadMessages()} className="min-h-11 justify-center">
        <IconCaption icon={RotateCw} text={t('conversation.olderFailed')} color="primary" />
      </Touchable>
    );
  }

  return <View className="min-h-14 justify-center px-6 pt-3">{renderState()}</View>;
}
