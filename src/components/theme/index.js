import { createBox, createText, createTheme } from '@shopify/restyle';
import { darkColors, lightColors } from './colors';
import { spacing } from './sizes';

export { useTheme } from '@shopify/restyle';
export { chartSizes, sizes, spacing } from './sizes';
export { tones } from './tones';

// Each weight is its own font family, because Android does not select a weight within a family.
const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMI_BOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

const createVariant = (fontFamily, fontSize, lineHeight, color = 'onSurface') => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing: 0,
  color,
});

export const lightTheme = createTheme({
  isDark: false,
  colors: lightColors,
  spacing,
  borderRadii: { none: 0, inner: 8, control: 10, card: 14, sheet: 22, round: 999 },
  shadows: { raised: '0 1px 2px rgba(18, 21, 31, 0.12)' },
  opacities: { pressed: 0.6, disabled: 0.4 },
  textVariants: {
    defaults: createVariant(REGULAR, 15, 21),
    display: { ...createVariant(BOLD, 32, 38), letterSpacing: -0.6 },
    title: { ...createVariant(BOLD, 20, 26), letterSpacing: -0.3 },
    number: { ...createVariant(BOLD, 22, 28), letterSpacing: -0.3 },
    input: { fontFamily: SEMI_BOLD, fontSize: 22, color: 'onSurface' },
    lead: createVariant(REGULAR, 17, 24, 'onSurfaceVariant'),
    heading: createVariant(SEMI_BOLD, 17, 23),
    bodyStrong: createVariant(SEMI_BOLD, 15, 21),
    row: createVariant(MEDIUM, 15, 21),
    button: createVariant(SEMI_BOLD, 14, 20),
    label: createVariant(SEMI_BOLD, 13, 18),
    secondary: createVariant(REGULAR, 13, 18, 'onSurfaceVariant'),
    captionStrong: createVariant(SEMI_BOLD, 12, 16),
    caption: createVariant(REGULAR, 12, 16, 'onSurfaceVariant'),
  },
});

export const darkTheme = { ...lightTheme, isDark: true, colors: darkColors };

export const Box = createBox();
export const Text = createText();
