import { useNavigation } from '@react-navigation/native';
import { describeRiskEffect } from '../../advice/describeRiskEffect';
import { Button } from '../../components/Button';
import { Card, CardSection } from '../../components/Card';
import { InfoSection } from '../../components/InfoSection';
import { TextColumn, WrappingRow } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/theme';
import { notices, phrases } from '../../guideline';
import {
  useCalculation,
  useCalculatorActions,
  useInput,
  useShowMessage,
} from '../../stores/StoresContext';

function FactorRow({ factor, isSwitchOn, onUse }) {
  return (
    <CardSection>
      <WrappingRow columnGap="l">
        <TextColumn gap="xxs">
          <Text variant="bodyStrong">{factor.title}</Text>
          <Text variant="secondary">{factor.detail}</Text>
        </TextColumn>
        {factor.isAlreadyCounted && <Tag label={phrases.riskSwitch.gestationTag} />}
        {!factor.isAlreadyCounted && !isSwitchOn && (
          <Button label="Use this" aria-label={`Use this: ${factor.title}`} onPress={onUse} />
        )}
      </WrappingRow>
    </CardSection>
  );
}

export function NeurotoxicityFactors({ factors }) {
  const navigation = useNavigation();
  const { updateInputs } = useCalculatorActions();
  const showMessage = useShowMessage();
  const isSwitchOn = useInput('neuroRisk');
  const effectText = useCalculation(({ inputs, ageHours }) => describeRiskEffect(inputs, ageHours));

  function applyFactor({ title }) {
    updateInputs({ neuroRisk: true });
    navigation.popTo('Calculator');
    showMessage(`Risk factor switch is on: ${title}`);
  }

  return (
    <Card>
      <InfoSection
        icon="trending-down"
        backgroundColor="primaryContainer"
        title={notices.neuroRiskTitle}
        detail={effectText}
      />
      {isSwitchOn && (
        <InfoSection
          icon="check-circle"
          title={phrases.riskSwitch.onTitle}
          detail={phrases.riskSwitch.onDetail}
        />
      )}
      {factors.map((factor) => (
        <FactorRow
          key={factor.id}
          factor={factor}
          isSwitchOn={isSwitchOn}
          onUse={() => applyFactor(factor)}
        />
      ))}
    </Card>
  );
}
