import { useState } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { LinkSection } from './LinkSection';
import { Box } from './theme';

/** A card section that expands on a tap. */
export function Disclosure({ title, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkSection
        title={title}
        icon={isExpanded ? 'expand-less' : 'expand-more'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn}>
          <Box paddingHorizontal="xl" paddingBottom="xl" gap="m">
            {children}
          </Box>
        </Animated.View>
      )}
    </>
  );
}
