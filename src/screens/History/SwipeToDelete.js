import { useEffect, useRef } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Box, sizes, Text } from '../../components/theme';

function renderDeleteAction() {
  return (
    <Box
      aria-hidden
      width={sizes.swipeAction}
      alignItems="center"
      justifyContent="center"
      backgroundColor="exchange"
    >
      <Icon name="delete" color="onAccent" />
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1}>
        Delete
      </Text>
    </Box>
  );
}

/** A card that a left swipe deletes. */
export function SwipeToDelete({ item, onDelete, children }) {
  const swipeableRef = useRef(null);

  // FlashList reuses a deleted row's components for another item, which must start closed.
  useEffect(() => swipeableRef.current?.reset(), [item]);

  function handleOpen() {
    // An open Swipeable captures taps, and only close() ends that; reset() does not.
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <Card>
      <ReanimatedSwipeable
        ref={swipeableRef}
        testID="history-swipeable"
        rightThreshold={sizes.swipeAction}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpen={handleOpen}
      >
        <Box backgroundColor="surface">{children}</Box>
      </ReanimatedSwipeable>
    </Card>
  );
}
