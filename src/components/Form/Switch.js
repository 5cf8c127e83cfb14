import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Box, sizes, useTheme } from '../theme';
import { Touchable } from '../Touchable';

const { switchTrack, switchThumb } = sizes;
const THUMB_INSET = (switchTrack.height - switchThumb) / 2;
const THUMB_ON_OFFSET = switchTrack.width - switchThumb - THUMB_INSET;
const TRANSITION = { duration: 140 };

/** A switch with a full-size touch target, which the platform's 31 pt switch lacks. */
export function Switch({ label, value, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_ON_OFFSET : THUMB_INSET, TRANSITION) }],
  }));
  const { colors, borderRadii } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      justifyContent="center"
      onPress={() => onChange(!value)}
    >
      <Box
        {...switchTrack}
        justifyContent="center"
        borderRadius="round"
        backgroundColor={value ? 'primary' : 'outlineStrong'}
      >
        <Animated.View
          style={[
            {
              width: switchThumb,
              height: switchThumb,
              borderRadius: borderRadii.round,
              backgroundColor: colors.surface,
            },
            thumbStyle,
          ]}
        />
      </Box>
    </Touchable>
  );
}
