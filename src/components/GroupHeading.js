import { Text } from './theme';

export function GroupHeading({ children }) {
  return (
    <Text
      role="heading"
      variant="label"
      color="onSurfaceVariant"
      marginTop="m"
      marginHorizontal="xs"
    >
      {children}
    </Text>
  );
}
