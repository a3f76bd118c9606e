/**
 * Runs in the page. Multiplies the size and line height of all text, as the phone's text size
 * setting does. Icons and tab labels keep their size there too.
 */
export function scaleText(scale: number): void {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  const hasOwnText = (element: Element) =>
    [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && /[^\p{Co}\s]/u.test(node.textContent ?? ''),
    );

  const rules = [...document.body.querySelectorAll('div, span, h1, h2, h3, a, input, textarea')]
    .filter((element) => element.matches('input, textarea') || hasOwnText(element))
    .filter((element) => !element.closest('[role="tablist"]'))
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const id = `${performance.now()}-${index}`;
      element.setAttribute('data-text-id', id);
      return `[data-text-id="${id}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });

  const style = document.createElement('style');
  style.id = 'text-scale';
  style.textContent = rules.join('\n');
  document.head.append(style);
}
