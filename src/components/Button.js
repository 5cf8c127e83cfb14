import { Icon } from './Icon';
import { sizes, Text } from './theme';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  filled: { background: 'primary', text: 'onAccent' },
  tonal: { background: 'primaryContainer', text: 'primary' },
  surface: { background: 'surface', text: 'primary' },
  danger: { background: 'exchange', text: 'onAccent' },
  dangerText: { background: 'surface', text: 'exchange' },
};

export function Button({ label, icon, variant = 'tonal', isLarge = false, ...props }) {
  const { background, text } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      maxWidth="100%"
      minHeight={isLarge ? sizes.largeButton : sizes.touchTarget}
      paddingHorizontal="l"
      paddingVertical="xs"
      borderRadius="control"
      backgroundColor={background}
      {...props}
    >
      {icon && <Icon name={icon} size="small" color={text} />}
      <Text
        variant={isLarge ? 'bodyStrong' : 'button'}
        color={text}
        flexShrink={1}
        textAlign="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, color, ...props }) {
  return (
    <Touchable aria-label={label} alignItems="center" justifyContent="center" {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
