import { describeInput } from '../../../advice/describeInputs';
import { CardSection } from '../../../components/Card';
import { Text } from '../../../components/theme';
import { readEntry } from '../../../inputs/bilirubinEntry';
import { useCalculation, useCalculatorActions } from '../../../stores/StoresContext';
import { UnitAnswers } from '../Form/UnitAnswers';
import { StatusBanner } from '../StatusBanner';

const selectRecap = ({ input }) => input && describeInput(input);

export function Headline() {
  return <StatusBanner testID="result-headline" selectDetail={selectRecap} />;
}

function selectUnitQuestion({ stage, unitQuestion, inputs }) {
  if (stage !== 'unitQuestion') return null;
  return { detail: unitQuestion.detail, typedValue: readEntry(inputs.bilirubin).typedValue };
}

export function UnitQuestion() {
  const { updateBilirubinEntry } = useCalculatorActions();
  const question = useCalculation(selectUnitQuestion);
  if (question === null) return null;
  return (
    <CardSection gap="m">
      <Text variant="secondary">{question.detail}</Text>
      <UnitAnswers typedValue={question.typedValue} onUpdateEntry={updateBilirubinEntry} />
    </CardSection>
  );
}
