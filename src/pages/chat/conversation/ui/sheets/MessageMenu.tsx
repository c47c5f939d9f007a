import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from '@/entities/message';
import { ReactionType, type Chat, type Message } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';
import { Icon, ListRow, Sheet, Text, Touchable } from '@/shared/ui';

import { submitChange } from '../../model/chat-writes';
import type { MessageRow } from '../../model/message-rows';
import { REACTION_ICONS } from '../../model/reactions';
import { useMessageActions } from '../../model/use-message-actions';

interface MessageMenuProps {
  chat: Chat;
  row: MessageRow;
  onEdit(message: Message): void;
  onClose(): void;
}

function ReactionPicker({ message, onSelect }: { message: Message; onSelect(): void }): ReactNode {
  const { t } = useTranslation('chat');
  const userId = useCurrentUserId();
  const ownType = message.reactions.find((reaction) => reaction.userId === userId)?.type;

  function toggleReaction(type: ReactionType): void {
    onSelect();
    void submitChange(message, { type: 'react', reactionType: type === ownType ? null : type });
  }

  return (
    <View role="radiogroup" aria-label={t('reactions.title')} className="flex-row justify-between">
      {Object.values(ReactionType).map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={t(`reactions.${type}`)}
          aria-checked={type === ownType}
          onPress={() => toggleReaction(type)}
          className={`h-[46px] w-[46px] items-center justify-center rounded-full ${type === ownType ? 'bg-primary' : 'bg-surface'}`}
        >
          <Icon
            icon={REACTION_ICONS[type]}
            size={24}
            color={type === ownType ? 'on-primary' : 'foreground'}
          />
        </Touchable>
      ))}
    </View>
  );
}

export function MessageMenu({ chat, row, onEdit, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation('chat');
  const actions = useMessageActions(chat, row, onEdit);

  return (
    <Sheet isOpen title={t('menu.title')} onClose={onClose}>
      <Text color="foreground-muted" numberOfLines={2} className="-mt-2">
        {describeMessage(row.message)}
      </Text>
      {!row.entry && <ReactionPicker message={row.message} onSelect={onClose} />}
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
