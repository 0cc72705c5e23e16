/** For SVG text and library themes; other text uses `AppText`. */
export const FONT_FAMILIES = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semiBold: 'Rubik-SemiBold',
} as const;
