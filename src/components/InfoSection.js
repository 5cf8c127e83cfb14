import { CardSection } from './Card';
import { Icon } from './Icon';
import { Box, Text } from './theme';

/** A card section with an optional icon, a title, an optional detail and further children. */
export function InfoSection({ icon, iconColor, overline, title, detail, children, ...props }) {
  return (
    <CardSection flexDirection="row" gap="l" {...props}>
      {icon && <Icon name={icon} color={iconColor} />}
      <Box flex={1} gap="xxs">
        {Boolean(overline) && (
          <Text variant="captionStrong" color="onSurfaceVariant">
            {overline}
          </Text>
        )}
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
        {children}
      </Box>
    </CardSection>
  );
}
