/** A vertical extent in window coordinates. */
export interface VerticalBounds {
  top: number;
  bottom: number;
}

const MIN_VISIBLE_FRACTION = 0.5;

/** True when half of `view` is inside `viewport`, or when a view that is taller than `viewport` fills half of it. */
export function isMostlyVisible(view: VerticalBounds, viewport: VerticalBounds): boolean {
  const visibleHeight = Math.min(view.bottom, viewport.bottom) - Math.max(view.top, viewport.top);
  const maxVisibleHeight = Math.min(view.bottom - view.top, viewport.bottom - viewport.top);
  return visibleHeight > 0 && visibleHeight >= maxVisibleHeight * MIN_VISIBLE_FRACTION;
}
