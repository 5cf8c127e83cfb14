import { BulletList } from '../../../components/BulletList';
import { InfoSection } from '../../../components/InfoSection';
import { phrases } from '../../../guideline';
import { useCalculation } from '../../../stores/StoresContext';

const TREND_ICONS = { up: 'trending-up', down: 'trending-down', flat: 'trending-flat' };

export function RiskZone() {
  const riskZone = useCalculation(({ advice }) => advice?.riskZone ?? null);
  if (riskZone === null) return null;
  return (
    <InfoSection
      testID="risk-zone"
      icon="layers"
      overline={phrases.riskZone.heading}
      title={riskZone.name}
      detail={riskZone.detail}
    />
  );
}

export function Trend() {
  const trend = useCalculation(({ advice }) => advice?.trend ?? null);
  if (trend === null) return null;
  return (
    <InfoSection icon={TREND_ICONS[trend.direction]} title={trend.title} detail={trend.detail} />
  );
}

export function NextSteps() {
  const steps = useCalculation(({ advice }) => advice?.steps ?? []);
  if (steps.length === 0) return null;
  return (
    <InfoSection icon="checklist" title="Next steps">
      <BulletList items={steps} />
    </InfoSection>
  );
}
