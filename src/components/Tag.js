import { Box, Text, tones } from './theme';

export function Tag({ label, tone = 'neutral' }) {
  const { background, text } = tones[tone];
  return (
    <Box
      backgroundColor={background}
      borderRadius="card"
      paddingHorizontal="m"
      paddingVertical="xs"
      maxWidth="100%"
    >
      <Text variant="captionStrong" color={text}>
        {label}
      </Text>
    </Box>
  );
}
