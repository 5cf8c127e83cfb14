import { Box, sizes, useTheme } from './theme';

const HIDE_FIRST_DIVIDER = { marginTop: -sizes.border };

export const SECTION_PROPS = {
  borderTopWidth: sizes.border,
  borderColor: 'outline',
  paddingHorizontal: 'xl',
  paddingVertical: 'l',
};

/** A surface for CardSections. Each draws a divider above itself, and the first one is clipped. */
export function Card({ children, ...props }) {
  const { shadows } = useTheme();
  return (
    <Box
      backgroundColor="surface"
      borderRadius="card"
      overflow="hidden"
      style={{ boxShadow: shadows.raised }}
      {...props}
    >
      <Box flexGrow={1} style={HIDE_FIRST_DIVIDER}>
        {children}
      </Box>
    </Box>
  );
}

export function CardSection(props) {
  return <Box {...SECTION_PROPS} {...props} />;
}
