import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { use, type ReactNode } from 'react';

import { RADII } from '@/shared/config';
import type { AppleButtonProps } from '@/shared/device';
import { ColorSchemeContext } from '@/shared/ui';

/** The native view has no intrinsic size. */
const BUTTON_STYLE = { width: '100%', height: 52 } as const;

export function AppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { WHITE, WHITE_OUTLINE } = AppleAuthenticationButtonStyle;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={use(ColorSchemeContext) === 'dark' ? WHITE : WHITE_OUTLINE}
      cornerRadius={RADII.control}
      style={BUTTON_STYLE}
      onPress={() => onPress()}
    />
  );
}
