export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const TAB_BAR_HEIGHT = 64;

/** Distance from the bottom of the screen to the tab bar or to a screen's footer. */
export function getBottomMargin(bottomInset: number): number {
  return Math.max(bottomInset, SCREEN_MARGIN);
}

/** Bottom padding that keeps a tab's content clear of the floating tab bar. */
export function getTabContentInset(bottomInset: number): number {
  return getBottomMargin(bottomInset) + TAB_BAR_HEIGHT + CARD_GAP;
}
