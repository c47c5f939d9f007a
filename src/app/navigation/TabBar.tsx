import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wallet from 'lucide-react-native/icons/wallet';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SHADOWS } from '@/shared/config';
import type { TabParamList } from '@/shared/navigation';
import { CountBadge, Icon, Text, Touchable, useThemeColors, type IconComponent } from '@/shared/ui';

import { tabs } from '../modules';
import type { TabDefinition } from '../modules/app-module';

const MIN_BOTTOM_MARGIN = 12;
/** iOS's inset has free space above the home indicator; Android's can be a full button bar. */
const INSET_ADJUSTMENT = Platform.OS === 'android' ? 8 : -8;

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  EventsTab: CalendarDays,
  ChatsTab: MessageCircle,
  ExpensesTab: Wallet,
  ProfileTab: CircleUserRound,
};

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const label = t(`tabs.${tab.name}`);
  const color = isSelected ? 'primary' : 'foreground-muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('tabs.labelWithBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      className={`min-h-[54px] flex-1 items-center justify-center gap-0.5 rounded-full ${isSelected ? 'bg-primary-soft' : 'bg-card'}`}
    >
      <Icon icon={TAB_ICONS[tab.name]} size={22} color={color} />
      <Text variant="micro" color={color} numberOfLines={1}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-0 ml-px rounded-full bg-card p-0.5">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

/** Fades out the content that scrolls behind the capsule. */
function ContentFade(): ReactNode {
  const { background } = useThemeColors();

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tab-bar-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.7} stopColor={background} stopOpacity={0.94} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tab-bar-fade)" />
      </Svg>
    </View>
  );
}

/** Floats over the screens, and reports its height so that their content can scroll clear of it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className="absolute bottom-0 left-0 right-0 px-5"
      style={{ paddingBottom: Math.max(insets.bottom + INSET_ADJUSTMENT, MIN_BOTTOM_MARGIN) }}
    >
      <ContentFade />
      <View
        role="tablist"
        className="flex-row rounded-full border border-border bg-card p-[3px] dark:border-border-strong"
        style={SHADOWS.floating}
      >
        {state.routes.map((route, index) => {
          const tab = tabs[index];
          return (
            tab && (
              <TabButton
                key={route.key}
                tab={tab}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}
