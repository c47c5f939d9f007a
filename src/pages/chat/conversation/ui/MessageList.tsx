import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type NativeScrollEvent } from 'react-native';

import { VirtualList } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';
import type { MessageRow } from '../model/message-rows';
import type { MessageHistory } from '../model/use-conversation';
import { HistoryHeader } from './HistoryHeader';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageListItem } from './MessageListItem';

/** Follows new messages while the end is within 20% of the list's height. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const CONTENT_STYLE = { paddingBottom: 12 };

const renderRow: ListRenderItem<MessageRow> = ({ item }) => <MessageListItem {...item} />;
const getRowKey = (row: MessageRow): string => row.message.id;
const getRowType = (row: MessageRow): string => row.message.kind;

function isFarFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance > layoutMeasurement.height * SCROLL_ANCHORING.autoscrollToBottomThreshold;
}

interface MessageListProps {
  rows: MessageRow[];
  history: MessageHistory;
}

/** Opens at the first unread message, or else at the end. */
export function MessageList({ rows, history }: MessageListProps): ReactNode {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const [unreadIndex] = useState(() => rows.findIndex((row) => row.hasUnreadDivider));
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const hasLayout = useRef(false);
  const lastEntryId = rows.at(-1)?.entry?.id ?? 0;
  const revealedEntryId = useRef(lastEntryId);

  // Sending a message scrolls to it from any position.
  useEffect(() => {
    if (lastEntryId <= revealedEntryId.current) return;
    revealedEntryId.current = lastEntryId;
    listRef.current?.scrollToEnd({ animated: true });
  }, [lastEntryId]);

  const { highlightedMessageId } = use(ChatContext);
  const highlightedIndex = rows.findIndex((row) => row.message.id === highlightedMessageId);
  useEffect(() => {
    if (highlightedIndex >= 0)
      void listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.3 });
  }, [highlightedIndex]);

  // FlashList alone stops following the end when the keyboard takes more than its threshold.
  function keepEndVisible(): void {
    if (hasLayout.current && !isScrolledUp) listRef.current?.scrollToEnd({ animated: false });
    hasLayout.current = true;
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <VirtualList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={unreadIndex >= 0 ? unreadIndex : undefined}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={() => history.loadMessages()}
        onStartReachedThreshold={1}
        ListHeaderComponent={<HistoryHeader history={history} />}
        contentContainerStyle={CONTENT_STYLE}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
      />
      {isScrolledUp && (
        <JumpToLatestButton
          rows={rows}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
    </View>
  );
}
