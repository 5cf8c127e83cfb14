import { describeGestationAndRisk, describeInput } from '../../advice/describeInputs';
import { Button } from '../../components/Button';
import { Card, CardSection } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScrollColumn } from '../../components/Screen';
import { Text } from '../../components/theme';
import { useCalculation, useCalculator, useCalculatorActions } from '../../stores/StoresContext';
import { useRelativeTimeFormatter } from '../shared/useRelativeTimeFormatter';
import { SavedEntryBanner, selectIsUneditedEntry } from './SavedEntryBanner';
import { useStartNewBaby } from './useStartNewBaby';

function selectRecap({ input, inputs }) {
  if (input !== null) return describeInput(input);
  return inputs.gestWeeks === null ? 'Partly entered' : describeGestationAndRisk(inputs);
}

/** Replaces the form and the result until the user confirms or clears the inputs. */
export function BabyConfirmation() {
  const { confirmSameBaby } = useCalculatorActions();
  const startNewBaby = useStartNewBaby();
  const editedAt = useCalculator((state) => state.editedAt);
  const isUneditedEntry = useCalculator(selectIsUneditedEntry);
  const recap = useCalculation(selectRecap);
  const formatTimestamp = useRelativeTimeFormatter();
  return (
    <ScrollColumn>
      <SavedEntryBanner />
      <Card>
        <EmptyState
          icon="child-care"
          tone="question"
          title="Is this the same baby?"
          detail={`These inputs were ${isUneditedEntry ? 'reopened' : 'entered'} ${formatTimestamp(editedAt)}.`}
        >
          <Text variant="label" textAlign="center" marginTop="m">
            {recap}
          </Text>
        </EmptyState>
        <CardSection gap="m" paddingVertical="xl">
          <Button isLarge variant="filled" icon="refresh" label="New baby" onPress={startNewBaby} />
          <Button isLarge icon="check" label="Same baby" onPress={confirmSameBaby} />
        </CardSection>
      </Card>
    </ScrollColumn>
  );
}
