import { Button } from '../../../components/Button';
import { InfoSection } from '../../../components/InfoSection';
import { useCalculation, useCalculatorActions } from '../../../stores/StoresContext';
import { useFormFocus } from '../formFocus';

/** A serum value that confirms a skin reading replaces it; pairing the two would invent a rate. */
function ReplaceWithSerumButton() {
  const { replaceSkinReading } = useCalculatorActions();
  const { focusField, scrollToTop } = useFormFocus();

  function handlePress() {
    replaceSkinReading();
    scrollToTop();
    focusField('bilirubin');
  }

  return (
    <Button
      variant="surface"
      label="Replace with the serum value"
      alignSelf="flex-start"
      marginTop="s"
      onPress={handlePress}
    />
  );
}

/** Urgent cautions precede the follow-up. The others follow it, so that it stays on screen. */
export function Cautions({ isUrgent }) {
  const cautions = useCalculation(
    ({ advice }) => advice?.cautions.filter((caution) => caution.isUrgent === isUrgent) ?? [],
  );
  return cautions.map(({ id, title, detail }) => (
    <InfoSection
      key={id}
      testID="caution-banner"
      icon={isUrgent ? 'priority-high' : 'error-outline'}
      iconColor={isUrgent ? 'exchange' : 'warning'}
      backgroundColor={isUrgent ? 'exchangeContainer' : 'warningContainer'}
      title={title}
      detail={detail}
    >
      {id === 'confirmWithSerum' && <ReplaceWithSerumButton />}
    </InfoSection>
  ));
}
