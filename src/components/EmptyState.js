import { Icon } from './Icon';
import { Box, sizes, Text, tones } from './theme';

export function EmptyState({ icon, tone = 'reassuring', title, detail, children }) {
  return (
    <Box alignItems="center" gap="s" paddingHorizontal="xxl" paddingVertical="xxxl">
      <Box
        width={sizes.badge}
        height={sizes.badge}
        marginBottom="s"
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor={tones[tone].background}
      >
        <Icon name={icon} size="large" color={tones[tone].text} />
      </Box>
      <Text role="heading" variant="heading" textAlign="center">
        {title}
      </Text>
      <Text variant="secondary" textAlign="center">
        {detail}
      </Text>
      {children}
    </Box>
  );
}
