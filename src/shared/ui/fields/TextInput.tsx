import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from '../../config';
import { useThemeColors } from '../theme/color-scheme';
import { useMaxFontScale } from '../theme/font-scale';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
  weight?: FontWeight;
}

/**
 * An unframed input in the app's font, for a composer or a large amount.
 *
 * Inside a sheet it reports its focus, so that the sheet avoids the keyboard. The library's own
 * BottomSheetTextInput throws outside a sheet, and on blur in the browser preview.
 */
export function TextInput({
  variant = 'control',
  weight = 'regular',
  style,
  onFocus,
  ...inputProps
}: TextInputProps): ReactNode {
  const colors = useThemeColors();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const { fontSize, letterSpacing, maxScale } = TEXT_VARIANTS[variant];
  const maxFontScale = useMaxFontScale(maxScale);

  return (
    <NativeTextInput
      placeholderTextColor={colors['foreground-muted']}
      // On iOS this is the caret's colour; Android would paint an opaque highlight with it.
      selectionColor={Platform.select({ ios: colors.primary })}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[
        {
          color: colors.foreground,
          fontFamily: FONT_FAMILIES[weight],
          fontSize,
          letterSpacing,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      onFocus={(event) => {
        sheetKeyboardState?.set((state) => ({ ...state, target: event.nativeEvent.target }));
        onFocus?.(event);
      }}
    />
  );
}
