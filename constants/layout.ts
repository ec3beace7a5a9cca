export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { inner: 10, control: 14, card: 16, sheet: 24, pill: 999 };

/** The least width and height of anything that is tapped. */
export const TOUCH = 48;

/** How wide things grow on a tablet or laptop. */
export const MAX_WIDTH = { screen: 720, sheet: 560, dialog: 420 };
