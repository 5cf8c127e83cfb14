import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './Row';
import { Box, sizes, Text, useTheme } from './theme';

// The header stays on screen, so its text grows less than the content's.
const HEADER_MAX_FONT_SCALE = 1.4;

function BackButton() {
  const navigation = useNavigation();
  return <IconButton label="Back" icon="arrow-back" onPress={() => navigation.goBack()} />;
}

/** A screen with the app's header. `leading` replaces the back button. */
export function Screen({ title, leading = <BackButton />, actions, children }) {
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Box flex={1} backgroundColor="background">
      <Box
        backgroundColor="surface"
        borderBottomWidth={sizes.border}
        borderColor="outline"
        style={{ ...sideInsets, paddingTop: insets.top }}
      >
        <Row minHeight={sizes.header} paddingHorizontal="s" gap="xxs">
          {leading}
          <Text
            role="heading"
            variant="title"
            color="primary"
            flex={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {actions}
        </Row>
      </Box>
      <Box flex={1} style={sideInsets}>
        {children}
      </Box>
    </Box>
  );
}

/** The centered column that holds a screen's content on phones, tablets and in landscape. */
export function Column(props) {
  return (
    <Box
      width="100%"
      maxWidth={sizes.column}
      alignSelf="center"
      paddingHorizontal="l"
      gap="m"
      {...props}
    />
  );
}

/** Returns scroll content padding that keeps the last item clear of the home bar. */
export function useScrollPadding() {
  const { spacing } = useTheme();
  return { paddingTop: spacing.m, paddingBottom: useSafeAreaInsets().bottom + spacing.xxl };
}

export function ScrollColumn({ children }) {
  return (
    <ScrollView contentContainerStyle={useScrollPadding()}>
      <Column>{children}</Column>
    </ScrollView>
  );
}
