import type { ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

import type { MessageRow } from '../../model/message-rows';
import { useMenuTrigger } from '../../model/use-menu-trigger';

const BUBBLE_RADIUS = 18;
const JOINED_RADIUS = 6;

const VARIANT_CLASS_NAMES = {
  filled: 'bg-primary',
  plain: 'bg-surface',
  card: 'w-[290px] border border-border-strong bg-card',
};

interface BubbleProps {
  row: MessageRow;
  variant: keyof typeof VARIANT_CLASS_NAMES;
  /** True if the content has controls, which one accessibility element for the bubble would hide. */
  hasControls?: boolean;
  /** Layout only. */
  className?: string;
  children: ReactNode;
}

/** The corners on the sender's side are tighter where the bubbles of a group meet. */
function getCornerStyle({ isOwn, isGroupStart }: MessageRow): ViewStyle {
  const side = isOwn ? 'Right' : 'Left';
  return {
    borderRadius: BUBBLE_RADIUS,
    [`borderTop${side}Radius`]: isGroupStart ? BUBBLE_RADIUS : JOINED_RADIUS,
    [`borderBottom${side}Radius`]: JOINED_RADIUS,
  };
}

/** The frame of every user message. A long press opens the message's menu. */
export function Bubble({
  row,
  variant,
  hasControls,
  className = '',
  children,
}: BubbleProps): ReactNode {
  const { openMenu, accessibilityProps } = useMenuTrigger(row.message);

  return (
    <Pressable
      {...(hasControls ? { accessible: false } : accessibilityProps)}
      onLongPress={openMenu}
      className={`max-w-full overflow-hidden active:opacity-80 ${VARIANT_CLASS_NAMES[variant]} ${className}`}
      style={getCornerStyle(row)}
    >
      {children}
    </Pressable>
  );
}
