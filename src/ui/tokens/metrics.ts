export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const screenPadding = spacing.xl;

export const radius = {
  tile: 12,
  field: 16,
  card: 20,
  panel: 24,
  sheet: 28,
  capsule: 999,
} as const;

export const controlSize = { small: 44, medium: 48, large: 56 } as const;

export const durationMs = { exit: 180, entrance: 240 } as const;
