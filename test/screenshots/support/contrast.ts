/** Runs in the page. Describes each text on the screen whose contrast is below WCAG AA. */
export function auditContrast(): string[] {
  const parseColor = (color: string) => (color.match(/[\d.]+/g) ?? []).map(Number);

  const calculateLuminance = (color: string) => {
    const [red = 0, green = 0, blue = 0] = parseColor(color)
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  };

  // An icon is a character of the private use area.
  const readOwnText = (element: Element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .map((node) => node.textContent)
      .join('')
      .replace(/\p{Co}/gu, '')
      .trim();

  // A sheet's background is a sibling of its text, so the ancestors alone do not give it.
  const findBackground = (element: Element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const layers = document.elementsFromPoint(x + width / 2, y + height / 2);
    if (!layers.includes(element)) return undefined;
    return layers
      .slice(layers.indexOf(element))
      .map((layer) => getComputedStyle(layer))
      .find(({ backgroundColor, opacity }) => backgroundColor.startsWith('rgb(') && opacity === '1')
      ?.backgroundColor;
  };

  const describeProblem = (element: Element) => {
    const text = element.matches('input, textarea') ? element.ariaLabel : readOwnText(element);
    const background = text && findBackground(element);
    if (!background) return [];
    const pseudoElement = element.matches(':placeholder-shown') ? '::placeholder' : null;
    const { color, fontSize, opacity } = getComputedStyle(element, pseudoElement);
    // The code field is an almost transparent input over the digit boxes.
    if (Number(opacity) < 0.1) return [];
    const luminances = [color, background].map(calculateLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    const minimumRatio = parseFloat(fontSize) >= 24 ? 3 : 4.5;
    if (ratio >= minimumRatio) return [];
    return [`${JSON.stringify(text)}: contrast of ${ratio.toFixed(2)}, ${color} on ${background}`];
  };

  // elementsFromPoint skips the elements that ignore the pointer. An important rule in a layer
  // overrides the important rules of react-native-web.
  const style = document.createElement('style');
  style.textContent = '@layer audit { * { pointer-events: auto !important } }';
  document.head.append(style);
  const problems = [...document.body.querySelectorAll('*')].flatMap(describeProblem);
  style.remove();
  return problems;
}
