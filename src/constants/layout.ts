export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const TOUCH_TARGET = 44;
export const ROW_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 800;
export const MAX_SHEET_WIDTH = 560;
