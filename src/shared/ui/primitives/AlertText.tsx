import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Text as NativeText, type TextProps } from 'react-native';

/** Announces its text, because neither VoiceOver nor TalkBack does that for the role `alert`. */
export function AlertText(textProps: TextProps): ReactNode {
  const { children } = textProps;

  useEffect(() => {
    if (typeof children === 'string') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return <NativeText {...textProps} accessibilityLiveRegion={undefined} />;
}
