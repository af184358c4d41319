/** A 4-point grid. lg is the screen margin. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 3, sm: 5, md: 8, lg: 14, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  border: 2,
  shadowOffset: 3,
  header: 56,
  field: 50,
  /** The widest that a single column of content grows. */
  contentWidth: 680,
  /** The widest that a multi-column layout grows. */
  wideContentWidth: 1080,
} as const;

export const durationsMs = { press: 120, entrance: 200, sheet: 280 } as const;
