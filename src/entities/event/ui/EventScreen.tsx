import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN } from '@/shared/config';
import {
  Header,
  Screen,
  Text,
  useBottomClearance,
  useRefreshControl,
  FontScaleLimit,
} from '@/shared/ui';

import { formatEventSummary, type EventSummary } from '../lib/event-text';
import { EventCover } from './EventCover';

const HEADER_HEIGHT = 60;
/** The distance between the header and the content before any scrolling. */
const COLLAPSE_OFFSET = 88;
/** Excludes the status bar. The content's rounded corners overlap the cover. */
export const COVER_HEIGHT = HEADER_HEIGHT + COLLAPSE_OFFSET + RADII.sheet;

interface EventScreenProps {
  event: EventSummary & { id: string };
  /** Drawn on the cover. */
  badge: ReactNode;
  headerActions?: ReactNode;
  footer?: ReactNode;
  onRefresh(): unknown;
  children: ReactNode;
}

/** Sits behind the floating buttons, and keeps scrolled content clear of the status bar. */
function CollapsedHeader({ title }: { title: string }): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      aria-hidden
      className="absolute left-0 right-0 top-0 z-10 justify-center border-b border-border bg-background px-[72px]"
      style={{ height: insets.top + HEADER_HEIGHT, paddingTop: insets.top }}
    >
      <FontScaleLimit>
        <Text variant="section" numberOfLines={1} className="text-center">
          {title}
        </Text>
      </FontScaleLimit>
    </View>
  );
}

/** A screen that opens with the event's cover, title and summary. */
export function EventScreen({
  event,
  badge,
  headerActions,
  footer,
  onRefresh,
  children,
}: EventScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const header = (
    <>
      {isCollapsed && <CollapsedHeader title={event.title} />}
      <Header variant="floating" actions={headerActions} />
    </>
  );

  return (
    <Screen isFullBleed header={header} footer={footer}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: footer ? SCREEN_MARGIN : bottomClearance }}
      >
        <EventCover
          event={event}
          className="justify-end px-4 pb-9"
          style={{ height: insets.top + COVER_HEIGHT }}
        >
          <FontScaleLimit>{badge}</FontScaleLimit>
        </EventCover>
        <View className="-mt-6 gap-4 rounded-t-sheet bg-background px-4 pt-5">
          <View className="gap-0.5">
            <Text role="heading" variant="title">
              {event.title}
            </Text>
            <Text variant="label" color="foreground-muted">
              {formatEventSummary(event)}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
