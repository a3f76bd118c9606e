/**
 * Runs in the page. Multiplies the size and line height of all text, as the phone's text size
 * setting does, up to each text's own limit. Icons keep their size there too.
 */
export function scaleText(scale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  const hasOwnText = (element: Element) =>
    [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && /[^\p{Co}\s]/u.test(node.textContent ?? ''),
    );

  // react-native-web drops both props, so they are read from React's tree, as DevTools does.
  const readScaleLimit = (element: Element) => {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber = entry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };

  for (const element of document.querySelectorAll('[data-text-id]'))
    element.removeAttribute('data-text-id');

  const rules = [...document.body.querySelectorAll('*')]
    .filter((element) => element.matches('input, textarea') || hasOwnText(element))
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = Math.min(scale, readScaleLimit(element));
      element.setAttribute('data-text-id', String(index));
      return `[data-text-id="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });

  const style = document.createElement('style');
  style.id = 'text-scale';
  style.textContent = rules.join('\n');
  document.head.append(style);
}
