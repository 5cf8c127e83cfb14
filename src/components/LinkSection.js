import { SECTION_PROPS } from './Card';
import { Icon } from './Icon';
import { Text } from './theme';
import { Touchable } from './Touchable';

/** A card section that is one control, with a trailing icon that shows what it does. */
export function LinkSection({ title, icon = 'chevron-right', ...props }) {
  return (
    <Touchable
      {...SECTION_PROPS}
      aria-label={title}
      flexDirection="row"
      alignItems="center"
      gap="m"
      {...props}
    >
      <Text variant="row" flex={1}>
        {title}
      </Text>
      <Icon name={icon} color="onSurfaceVariant" />
    </Touchable>
  );
}
