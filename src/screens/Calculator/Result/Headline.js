import { describeInput } from '../../../advice/describeInputs';
import { CardSection } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Box, Text, tones } from '../../../components/theme';
import { readEntry } from '../../../inputs/bilirubinEntry';
import { useCalculation, useCalculatorActions } from '../../../stores/StoresContext';
import { CalculationText } from '../CalculationText';
import { UnitAnswers } from '../Form/UnitAnswers';
import { selectStatus } from '../selectStatus';

const selectRecap = ({ input }) => input && describeInput(input);

export function Headline() {
  const { title, tone } = useCalculation(selectStatus);
  const { background, text, icon } = tones[tone];
  return (
    <CardSection
      testID="result-headline"
      flexDirection="row"
      gap="m"
      paddingRight="m"
      backgroundColor={background}
    >
      <Icon name={icon} size="large" color={text} />
      <Box flex={1} gap="xxs">
        <Text role="heading" variant="title" color={text}>
          {title}
        </Text>
        <Text variant="secondary" color={text}>
          <CalculationText select={selectRecap} />
        </Text>
      </Box>
    </CardSection>
  );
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
