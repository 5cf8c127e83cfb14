import { WrappingRow } from '../Row';
import { Text } from '../theme';

export function FieldLabel({ label, hint }) {
  return (
    <WrappingRow rowGap="none">
      <Text variant="label">{label}</Text>
      {hint && (
        <Text variant="secondary" flexShrink={1}>
          {hint}
        </Text>
      )}
    </WrappingRow>
  );
}
