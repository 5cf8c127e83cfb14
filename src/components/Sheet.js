import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Box, sizes, Text, useTheme } from './theme';

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'flex-end' } });

/**
 * A modal bottom sheet, open while mounted. Android's back button calls `onClose`. So does a tap
 * outside, except with `hasForm`, where a stray tap would discard typed text.
 */
export function Sheet({ icon, title, detail, hasForm = false, onShow, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        {!hasForm && (
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        )}
        <Box
          width="100%"
          maxWidth={sizes.column}
          flexShrink={1}
          alignSelf="center"
          backgroundColor="surface"
          borderTopLeftRadius="sheet"
          borderTopRightRadius="sheet"
          collapsable={false}
          onAccessibilityEscape={onClose}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            <Box padding="xxl" gap="m">
              {icon && <Icon name={icon} size="large" color="onSurfaceVariant" />}
              <Text role="heading" variant="title">
                {title}
              </Text>
              {detail && (
                <Text color="onSurfaceVariant" marginBottom="s">
                  {detail}
                </Text>
              )}
              {children}
            </Box>
          </ScrollView>
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}
