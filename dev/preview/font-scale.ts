// A browser has no system text size. This module applies one as React Native does on a phone.
import { Dimensions, type TextProps } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface Fiber {
  return: Fiber | null;
  memoizedProps: ScalingProps | null;
}

/** React Native Web does not pass these props to the DOM, so they are read from React's tree. */
function findScalingProps(element: HTMLElement): ScalingProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps ?? {};
    if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) return props;
  }
  return {};
}

/** Sets the variables that preview.css applies to an element with `data-font-scale`. */
function scaleElement(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier } = findScalingProps(element);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || fontScale) : 1;
  const { style } = element;
  element.dataset.fontScale = String(scale);
  style.setProperty('--scaled-size', `calc(${style.fontSize} * ${scale})`);
  style.setProperty(
    '--scaled-line',
    style.lineHeight ? `calc(${style.lineHeight} * ${scale})` : 'normal',
  );
}

export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      scaleElement(element, fontScale);
    }
    // Discards the mutations that scaleElement caused.
    observer.takeRecords();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
