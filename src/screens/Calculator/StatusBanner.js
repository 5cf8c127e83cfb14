import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { sizes, spacing, tones } from '../../components/theme';
import { useToneStyles } from '../../components/theme/useToneStyles';
import { useCalculation } from '../../stores/StoresContext';
import { CalculationText } from './CalculationText';
import { selectStatus } from './selectStatus';

// Larger text would make the keypad bar cover the field being typed in.
const COMPACT_MAX_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.m, padding: spacing.l, paddingRight: spacing.m },
  compactBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    minHeight: sizes.keypadBar,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
  },
  texts: { flex: 1 },
});

export const selectTone = (calculation) => selectStatus(calculation).tone;
const selectTitle = (calculation) => selectStatus(calculation).title;

/** The headline in its tone, on the result card and, as `isCompact`, above the keypad. */
export function StatusBanner({ isCompact = false, selectDetail, testID, style, children }) {
  const toneName = useCalculation(selectTone);
  const toneStyles = useToneStyles(toneName);
  const maxFontSizeMultiplier = isCompact ? COMPACT_MAX_FONT_SCALE : undefined;
  return (
    <View
      testID={testID}
      style={[isCompact ? styles.compactBanner : styles.banner, toneStyles.background, style]}
    >
      <Icon
        name={tones[toneName].icon}
        size={isCompact ? 'medium' : 'large'}
        color={tones[toneName].text}
      />
      <View style={styles.texts}>
        <Text
          role="heading"
          style={isCompact ? toneStyles.compactTitle : toneStyles.title}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          <CalculationText select={selectTitle} />
        </Text>
        <Text style={toneStyles.detail} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          <CalculationText select={selectDetail} />
        </Text>
      </View>
      {children}
    </View>
  );
}
