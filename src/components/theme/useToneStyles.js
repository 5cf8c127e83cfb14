import { useTheme } from '@shopify/restyle';
import { StyleSheet } from 'react-native';
import { tones } from './tones';

const stylesByKey = new Map();

function createToneStyles({ colors, textVariants }, { background, text }) {
  const createTextStyle = (variant) => ({ ...textVariants[variant], color: colors[text] });
  return StyleSheet.create({
    background: { backgroundColor: colors[background] },
    title: createTextStyle('title'),
    compactTitle: createTextStyle('bodyStrong'),
    detail: createTextStyle('secondary'),
  });
}

/**
 * Returns cached styles for React Native's View and Text in a tone. The tone can change at every
 * keystroke, and the themed Box and Text would build their styles again each time.
 */
export function useToneStyles(toneName) {
  const theme = useTheme();
  const key = `${toneName}:${theme.isDark}`;
  if (!stylesByKey.has(key)) stylesByKey.set(key, createToneStyles(theme, tones[toneName]));
  return stylesByKey.get(key);
}
