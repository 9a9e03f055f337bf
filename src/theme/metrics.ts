export const SCREEN_PADDING = 16;
export const CARD_GAP = 10;
export const CARD_RADIUS = 14;
export const CONTROL_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
