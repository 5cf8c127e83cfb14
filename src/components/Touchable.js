import { createBox } from '@shopify/restyle';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { sizes, useTheme } from './theme';

const PressableBox = createBox(Pressable);

/** A themed Pressable of at least the minimum touch size, which dims while pressed or disabled. */
export function Touchable({ disabled = false, ...props }) {
  const { opacities } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const enabledOpacity = isPressed ? opacities.pressed : 1;
  return (
    <PressableBox
      role="button"
      minHeight={sizes.touchTarget}
      minWidth={sizes.touchTarget}
      opacity={disabled ? opacities.disabled : enabledOpacity}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
