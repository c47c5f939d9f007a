import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

import type { MessageRow } from '../../model/message-rows';
import { openLink } from '../../model/open-link';
import { splitLinks } from '../../model/split-links';
import { MessageStatus } from './MessageStatus';

/** A message's text or caption with tappable links, followed by its time. */
export function MessageText({ row }: { row: MessageRow }): ReactNode {
  const { message, isOwn } = row;

  return (
    <View className="flex-row flex-wrap items-end gap-x-2">
      {message.body !== '' && (
        <Text color={isOwn ? 'on-primary' : 'foreground'} className="max-w-full">
          {splitLinks(message.body).map(({ text, url }, index) =>
            url ? (
              <Text
                key={index}
                role="link"
                color={isOwn ? 'on-primary' : 'primary'}
                className="underline"
                onPress={() => openLink(url)}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
      <MessageStatus row={row} color={isOwn ? 'on-primary' : 'foreground-muted'} />
    </View>
  );
}
