export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  slot: 8,
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
  header: 48,
  full: 999,
} as const;

/** Minimum heights: a control grows with the system font size. */
export const sizes = {touchTarget: 44, control: 52} as const;
