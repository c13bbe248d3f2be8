/** Height of the panel below the app in a narrow window. */
export const COMPACT_PANEL_HEIGHT = 96;
