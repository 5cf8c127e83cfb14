import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Column } from './Screen';
import { useTheme } from './theme';

/** A page with no header, and one button that stays in reach under its scrolling content. */
export function ActionPage({ actionLabel, onAction, children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Column paddingHorizontal="xl" paddingVertical="xxl">
          {children}
        </Column>
      </ScrollView>
      <Column paddingHorizontal="xl" paddingVertical="xl">
        <Button isLarge variant="filled" label={actionLabel} onPress={onAction} />
      </Column>
    </SafeAreaView>
  );
}
