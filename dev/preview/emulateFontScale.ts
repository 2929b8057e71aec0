import { Dimensions, type TextProps } from 'react-native';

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

  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  setTextScale(element, scale);
  if (!adjustsFontSizeToFit) return;

  // The available width is known once the neighbouring text is scaled too.
  requestAnimationFrame(() => {
    const { clientWidth, scrollWidth } = element;
    if (scrollWidth > clientWidth) setTextScale(element, (scale * (clientWidth - 1)) / scrollWidth);
  });
}

/** Emulates the phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[data-testid="app"] [style*="font-size"]').forEach((element) => {
      if (!scaledElements.has(element)) scaleText(element, fontScale);
      scaledElements.add(element);
    });
  }).observe(document.body, { childList: true, subtree: true });
}
