export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { control: 10, dialog: 16, sheet: 20, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const SECTION_EDGE_WIDTH = 4;
