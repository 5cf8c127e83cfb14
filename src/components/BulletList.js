import { Box, Text } from './theme';

export function BulletList({ items }) {
  return (
    <Box gap="xs">
      {items.map((item) => (
        <Box key={item} flexDirection="row" gap="m">
          <Text aria-hidden variant="secondary">
            •
          </Text>
          <Text variant="secondary" color="onSurface" flex={1}>
            {item}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
