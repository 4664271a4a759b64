export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 }
export const RADII = { field: 14, panel: 20, pill: 999 }
export const CONTROL_HEIGHT = 48
export const ROW_HEIGHT = 56
export const MOTION_DURATION_MS = 300
