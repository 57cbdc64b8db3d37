export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, pill: 28 } as const;

/** The least that a thumb needs. */
export const TARGET = 44;

/** A shorter screen gives its height to the content, not to the header. */
export const ROOMY_HEIGHT = 700;

/** On a wide screen the content is a centred column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const CONTENT = {
  ...COLUMN,
  padding: SPACE.lg,
  paddingTop: SPACE.md,
  gap: SPACE.lg,
} as const;
