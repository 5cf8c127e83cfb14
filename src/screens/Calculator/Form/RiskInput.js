import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/Button';
import { CardSection } from '../../../components/Card';
import { Switch } from '../../../components/Form/Switch';
import { Row } from '../../../components/Row';
import { Box, Text } from '../../../components/theme';
import { phrases } from '../../../guideline';
import { useCalculatorActions, useInput } from '../../../stores/StoresContext';

export function RiskInput() {
  const navigation = useNavigation();
  const { updateInputs } = useCalculatorActions();
  return (
    <CardSection flexDirection="row" alignItems="center" paddingVertical="xs">
      <Row flex={1} gap="none">
        <Box flexShrink={1}>
          <Text variant="button">{phrases.riskSwitch.label}</Text>
          <Text variant="secondary">{phrases.riskSwitch.hint}</Text>
        </Box>
        <IconButton
          label="What counts as a risk factor"
          icon="info-outline"
          onPress={() => navigation.navigate('RiskFactors')}
        />
      </Row>
      <Switch
        label={phrases.riskSwitch.label}
        value={useInput('neuroRisk')}
        onChange={(neuroRisk) => updateInputs({ neuroRisk })}
      />
    </CardSection>
  );
}
