import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points at a font scale of 1, that fits two texts side by side. */
const MIN_ROW_LAYOUT_WIDTH = 270;
const LIMITED_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(Infinity);

/** Returns whether the system's text size is so large for this window that rows must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}

/** Returns `variantMaxScale`, or the lower limit of an enclosing FontScaleLimit. */
export function useMaxFontScale(variantMaxScale: number): number {
  return Math.min(variantMaxScale, use(MaxFontScaleContext));
}

/** Limits text growth in a part that does not scroll, such as a bar or an overlay on a map. */
export function FontScaleLimit({ children }: PropsWithChildren): ReactNode {
  return <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
