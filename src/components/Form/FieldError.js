import { Icon } from '../Icon';
import { Box, Text } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

/** Shows `error` (`{ message, advice }`) under its field. Children offer a correction. */
export function FieldError({ error, children }) {
  useAnnouncement(error?.message);
  if (!error) return null;
  return (
    <Box gap="m" padding="m" borderRadius="control" backgroundColor="exchangeContainer">
      <Box role="alert" flexDirection="row" gap="m">
        <Icon name="error-outline" size="small" color="exchange" />
        <Box flex={1} gap="xxs">
          <Text variant="label" color="exchange">
            {error.message}
          </Text>
          {error.advice && (
            <Text variant="secondary" color="onSurface">
              {error.advice}
            </Text>
          )}
        </Box>
      </Box>
      {children}
    </Box>
  );
}
