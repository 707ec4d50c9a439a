interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/** react-native-web drops the font scaling props, so they are read from the React tree. */
function getMaxScale(element: Element): number {
  const fiberKey =
    Object.keys(element).find(key => key.startsWith('__reactFiber')) ?? '';
  let fiber: Fiber | null = Reflect.get(element, fiberKey)?.return ?? null;
  // The Text that rendered `element` lies between it and the enclosing DOM node.
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return allowFontScaling === false ? 1 : maxFontSizeMultiplier!;
    }
  }
  return Infinity;
}

/** Scales the text inside `root` as the system font scale does on a phone. Returns the cleanup. */
export function observeFontScale(
  root: HTMLElement,
  fontScale: number,
): () => void {
  /** Maps each scaled element to its original inline style. */
  const scaledElements = new Map<HTMLElement, string>();

  function scaleNewText(): void {
    for (const element of root.querySelectorAll<HTMLElement>(
      '[dir], span, input:not([type=date])',
    )) {
      if (!scaledElements.has(element)) {
        const scale = Math.min(fontScale, getMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        scaledElements.set(element, element.style.cssText);
        if (scale > 1) {
          element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
          element.style.lineHeight =
            lineHeight === 'normal'
              ? lineHeight
              : `${parseFloat(lineHeight) * scale}px`;
        }
      }
    }
  }

  const observer = new MutationObserver(scaleNewText);
  if (fontScale !== 1) {
    scaleNewText();
    observer.observe(root, { childList: true, subtree: true });
  }
  return () => {
    observer.disconnect();
    scaledElements.forEach(
      (cssText, element) => (element.style.cssText = cssText),
    );
  };
}
