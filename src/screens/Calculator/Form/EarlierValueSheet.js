import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Form/FieldError';
import { FieldLabel } from '../../../components/Form/FieldLabel';
import { NumberField } from '../../../components/Form/TextField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Box, Text } from '../../../components/theme';
import { phrases } from '../../../guideline';
import { createEntry, readEntry } from '../../../inputs/bilirubinEntry';
import {
  EARLIER_LIMIT_MESSAGE,
  isEarlierListFull,
  validateEarlierDraft,
} from '../../../inputs/earlierMeasurements';
import { useServices } from '../../../services/ServicesContext';
import {
  useCalculation,
  useCalculator,
  useCalculatorActions,
  useShowMessage,
  useStores,
} from '../../../stores/StoresContext';
import { UNIT_LABELS } from '../../../utils/formatValues';
import { BilirubinGroup } from './BilirubinGroup';
import { HoursField } from './HoursField';
import { TimeField } from './TimeField';
import { UnitAnswers } from './UnitAnswers';

function EarlierValueSheet({ onClose }) {
  const { getNow } = useServices();
  const { addEarlierMeasurement } = useCalculatorActions();
  const inputs = useCalculator((state) => state.inputs);
  const currentAgeHours = useCalculation(({ ageHours }) => ageHours);
  const bilirubinRef = useRef(null);
  const [draft, setDraft] = useState({
    ageText: '',
    sampleAt: null,
    bilirubin: createEntry(inputs.bilirubin.unit),
    measurementMethod: 'serum',
  });
  const [validation, setValidation] = useState({});
  const { unit } = draft.bilirubin;
  const { text, typedValue } = readEntry(draft.bilirubin);

  function updateDraft(changes) {
    setDraft({ ...draft, ...changes });
    setValidation({});
  }

  function submitDraft(submittedDraft) {
    const { measurement, ...draftValidation } = validateEarlierDraft(
      submittedDraft,
      inputs,
      currentAgeHours,
      getNow(),
    );
    setDraft(submittedDraft);
    setValidation(draftValidation);
    if (measurement === null) return;
    addEarlierMeasurement(measurement);
    onClose();
  }

  return (
    <Sheet hasForm title="Add an earlier value" onClose={onClose}>
      <Box gap="xs">
        <FieldLabel
          label={inputs.ageMode === 'hours' ? 'Age at that sample' : 'Time of that sample'}
        />
        <Row>
          {inputs.ageMode === 'hours' ? (
            <HoursField
              hasNextField
              label="Earlier age in hours"
              value={draft.ageText}
              hasError={Boolean(validation.ageError)}
              onChangeText={(ageText) => updateDraft({ ageText })}
              onSubmitEditing={() => bilirubinRef.current.focus()}
            />
          ) : (
            <TimeField
              label="Earlier sample"
              value={draft.sampleAt}
              hasError={Boolean(validation.ageError)}
              onChange={(sampleAt) => updateDraft({ sampleAt })}
            />
          )}
        </Row>
        <FieldError error={validation.ageError} />
      </Box>
      <BilirubinGroup
        field={
          <NumberField
            ref={bilirubinRef}
            label={`Earlier bilirubin in ${UNIT_LABELS[unit]}`}
            value={text}
            hasError={Boolean(validation.bilirubinError)}
            onChangeText={(typedText) => updateDraft({ bilirubin: createEntry(unit, typedText) })}
            onSubmitEditing={() => submitDraft(draft)}
          />
        }
        unit={unit}
        method={draft.measurementMethod}
        error={validation.bilirubinError}
        onUpdateEntry={(transform) => updateDraft({ bilirubin: transform(draft.bilirubin) })}
        onChangeMethod={(measurementMethod) => updateDraft({ measurementMethod })}
      />
      {validation.isUnitInDoubt ? (
        <Box
          role="alert"
          gap="m"
          padding="l"
          borderRadius="control"
          backgroundColor="warningContainer"
        >
          <Text variant="bodyStrong" color="warning">
            {phrases.unitQuestion.title}
          </Text>
          <UnitAnswers
            typedValue={typedValue}
            onUpdateEntry={(transform) =>
              submitDraft({ ...draft, bilirubin: transform(draft.bilirubin) })
            }
          />
        </Box>
      ) : (
        <Button
          isLarge
          variant="filled"
          label="Add value"
          marginTop="m"
          onPress={() => submitDraft(draft)}
        />
      )}
      <Button isLarge label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

/** Opens the sheet for typing an earlier value. The caller renders `sheet`. */
export function useEarlierValueSheet() {
  const { calculator } = useStores();
  const showMessage = useShowMessage();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    if (isEarlierListFull(calculator.getState().inputs)) showMessage(EARLIER_LIMIT_MESSAGE);
    else setIsOpen(true);
  }

  return { openSheet, sheet: isOpen && <EarlierValueSheet onClose={() => setIsOpen(false)} /> };
}
