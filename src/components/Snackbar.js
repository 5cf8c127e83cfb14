import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextColumn, WrappingRow } from './Row';
import { Column } from './Screen';
import { sizes, Text, useTheme } from './theme';
import { Touchable } from './Touchable';

const DISPLAY_MS = 5000;
const DISPLAY_WITH_ACTION_MS = 10_000;

const styles = StyleSheet.create({ container: { position: 'absolute', left: 0, right: 0 } });

export function Snackbar({ message, onHide }) {
  const { text, action } = message;
  const bottom = useSafeAreaInsets().bottom + useTheme().spacing.l;

  useEffect(() => {
    // The keypad would cover the message.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onHide, message.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [message, onHide]);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <Animated.View entering={FadeInDown} style={[styles.container, { bottom }]}>
      <Column>
        <WrappingRow
          role="status"
          minHeight={sizes.largeButton}
          paddingHorizontal="xl"
          paddingVertical="xs"
          borderRadius="control"
          backgroundColor="inverseSurface"
        >
          <TextColumn marginVertical="m">
            <Text color="onInverseSurface">{text}</Text>
          </TextColumn>
          {action && (
            <Touchable justifyContent="center" alignItems="flex-end" onPress={handleActionPress}>
              <Text variant="bodyStrong" color="inversePrimary">
                {action.label}
              </Text>
            </Touchable>
          )}
        </WrappingRow>
      </Column>
    </Animated.View>
  );
}
