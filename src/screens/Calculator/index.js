import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Box } from '../../components/theme';
import { useCalculator } from '../../stores/StoresContext';
import { BabyConfirmation } from './BabyConfirmation';
import { CalculatorBody } from './CalculatorBody';
import { useSave } from './useSave';

function SaveIconButton() {
  const { canSave, isSaved, saveCalculation } = useSave();
  return (
    <IconButton
      label="Save to History"
      icon={isSaved ? 'bookmark' : 'bookmark-border'}
      disabled={!canSave}
      onPress={saveCalculation}
    />
  );
}

export function CalculatorScreen() {
  const navigation = useNavigation();
  const needsBabyConfirmation = useCalculator((state) => state.needsBabyConfirmation);
  return (
    <Screen
      title="Bilimark"
      leading={
        <Box marginHorizontal="m">
          <Logo size="small" />
        </Box>
      }
      actions={
        <>
          <SaveIconButton />
          <IconButton
            label="History"
            icon="history"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            label="Settings"
            icon="settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {needsBabyConfirmation ? <BabyConfirmation /> : <CalculatorBody />}
    </Screen>
  );
}
