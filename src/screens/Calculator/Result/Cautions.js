import { InfoSection } from '../../../components/InfoSection';
import { useCalculation } from '../../../stores/StoresContext';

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
    />
  ));
}
