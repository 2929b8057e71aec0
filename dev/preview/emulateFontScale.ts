import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[data-testid="app"] [style*="font-size"]';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web does not pass the scaling props of Text to the DOM, so they are read from React's tree. */
function getTextProps(element: HTMLElement): TextProps {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  let props: TextProps = {};
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}

/** preview.css applies these variables. React keeps control of the unscaled `font-size` and `line-height`. */
function setTextScale({ style }: HTMLElement, scale: number): void {
  style.setProperty('--scaled-font-size', `calc(${style.fontSize} * ${scale})`);
  style.setProperty('--scaled-line-height', style.lineHeight ? `calc(${style.lineHeight} * ${scale})` : 'normal');
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
  if (!allowFontScaling) return;

  let scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  if (scale > 1) setTextScale(element, scale);

  function shrinkToFit(): void {
    const { clientWidth, scrollWidth } = element;
    if (clientWidth === 0 || scrollWidth <= clientWidth) return;
    scale *= (clientWidth - 1) / scrollWidth;
    setTextScale(element, scale);
  }

  // A resize inside the observer's callback would log an error, so it waits for the next frame.
  if (adjustsFontSizeToFit) new ResizeObserver(() => requestAnimationFrame(shrinkToFit)).observe(element);
}

function listTextElements(node: Node): HTMLElement[] {
  if (!(node instanceof HTMLElement)) return [];
  const descendants = Array.from(node.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  return node.matches(TEXT_SELECTOR) ? [node, ...descendants] : descendants;
}

/** Emulates the phone's text size setting and `adjustsFontSizeToFit`, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  new MutationObserver((mutations) => {
    const addedNodes = mutations.flatMap((mutation) => Array.from(mutation.addedNodes));
    for (const element of new Set(addedNodes.flatMap(listTextElements))) scaleText(element, fontScale);
  }).observe(document.body, { childList: true, subtree: true });
}
