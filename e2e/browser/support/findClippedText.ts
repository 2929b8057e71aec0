import type { Page } from '@playwright/test';

/** Runs in the page, so it cannot refer to anything outside its body. */
function describeClippedText(elements: HTMLElement[]): string[] {
  /** A glyph's box is slightly larger than its line. */
  const TOLERANCE = 2;
  /** A longer word may need more than a line. */
  const MAX_WORD_LENGTH = 16;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function overflowsAncestor(element: HTMLElement, { overflow, start, end }: (typeof AXES)[number]): boolean {
    const textBox = element.getBoundingClientRect();
    let isPositioned = getComputedStyle(element).position === 'absolute';
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style[overflow])) return false;

      const box = ancestor.getBoundingClientRect();
      const isOutside = textBox[start] < box[start] - TOLERANCE || textBox[end] > box[end] + TOLERANCE;
      const mustContain = style.display !== 'contents' && (!isPositioned || style[overflow] === 'hidden');
      if (isOutside && mustContain) return true;
      isPositioned ||= style.position === 'absolute';
    }
    return false;
  }

  function findSplitWord(node: Text): string | undefined {
    const range = document.createRange();
    return [...node.data.matchAll(/[^\s\-–/]+/g)].find(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => Math.round(top));
      return word.length <= MAX_WORD_LENGTH && new Set(lineTops).size > 1;
    })?.[0];
  }

  return elements.flatMap((element) => {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    if (textNodes.length === 0 || !element.checkVisibility()) return [];

    const excerpt = element.textContent.slice(0, 40);
    const axis = AXES.find((candidate) => overflowsAncestor(element, candidate));
    if (axis) return `${axis.overflow}: "${excerpt}"`;
    const splitWord = textNodes.map(findSplitWord).find(Boolean);
    return splitWord ? `line break inside "${splitWord}": "${excerpt}"` : [];
  });
}

/**
 * Describes each text that extends beyond a container, or whose container is too narrow for one word. An ellipsis from
 * `numberOfLines` is deliberate, and so is a label at the edge of the map.
 */
export function findClippedText(page: Page): Promise<string[]> {
  return page.locator('[data-testid="app"] div[dir]:not([data-testid^="pin-"] *)').evaluateAll(describeClippedText);
}
