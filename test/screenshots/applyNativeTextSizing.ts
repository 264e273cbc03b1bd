import type { TextProps } from 'react-native';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/**
 * Runs in the page. Sizes each text as a phone with the system setting `fontScale` does, by applying
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, which react-native-web ignores.
 */
export function applyNativeTextSizing(fontScale: number): void {
  const defaultMinFontScale = 0.5;
  const shrinkStep = 0.02;

  /** react-native-web omits these props from the DOM, so they are read from the enclosing `Text`'s fiber. */
  function getTextProps(element: HTMLElement): TextProps {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if ('allowFontScaling' in props || 'maxFontSizeMultiplier' in props) return props;
    }
    return {};
  }

  function isTruncated({ scrollWidth, clientWidth, scrollHeight, clientHeight }: HTMLElement) {
    return scrollWidth > clientWidth || scrollHeight > clientHeight * 1.25;
  }

  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = getTextProps(element);
    const scale =
      props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    return {
      element,
      props,
      fontSize: parseFloat(fontSize) * scale,
      lineHeight: parseFloat(lineHeight) * scale,
    };
  });

  // Animations leave the inline styles to React, and `resetTextSizing` cancels them.
  function setStyle(element: HTMLElement, style: Keyframe) {
    element.animate([style], { id: 'text-sizing', fill: 'forwards' });
  }

  for (const { element, fontSize, lineHeight } of texts) {
    setStyle(element, {
      fontSize: `${fontSize}px`,
      ...(lineHeight > 0 && { lineHeight: `${lineHeight}px` }),
    });
  }
  for (const { element, props, fontSize } of texts) {
    if (!props.adjustsFontSizeToFit) continue;
    const minScale = props.minimumFontScale ?? defaultMinFontScale;
    for (let scale = 1; scale >= minScale && isTruncated(element); scale -= shrinkStep) {
      setStyle(element, { fontSize: `${fontSize * scale}px` });
    }
  }
}

/** Runs in the page. Undoes `applyNativeTextSizing`. */
export function resetTextSizing(): void {
  for (const animation of document.getAnimations()) {
    if (animation.id === 'text-sizing') animation.cancel();
  }
}
