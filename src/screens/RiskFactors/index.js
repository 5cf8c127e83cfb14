import { useState } from 'react';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/Form/SegmentedControl';
import { Screen, ScrollColumn } from '../../components/Screen';
import { Text } from '../../components/theme';
import { editions, riskFactors, sections } from '../../guideline';
import { useInput } from '../../stores/StoresContext';
import { SectionLinks } from '../shared/SectionLinks';
import { useReturnToCalculator } from '../shared/useReturnToCalculator';
import { HyperbilirubinemiaFactors } from './HyperbilirubinemiaFactors';
import { NeurotoxicityFactors } from './NeurotoxicityFactors';

const CATEGORY_OPTIONS = [
  { value: 'neuro', label: 'Neurotoxicity' },
  { value: 'hyperbili', label: 'Hyperbilirubinemia' },
];

export function RiskFactorsScreen() {
  const edition = useInput('edition');
  const [category, setCategory] = useState('neuro');
  const factors = riskFactors.filter(
    (factor) => factor.edition === edition && factor.category === category,
  );
  useReturnToCalculator();

  return (
    <Screen title="Risk factors">
      <ScrollColumn>
        <SegmentedControl
          label="Kind of risk factor"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
        {category === 'neuro' ? (
          <NeurotoxicityFactors factors={factors} />
        ) : (
          <HyperbilirubinemiaFactors factors={factors} edition={edition} />
        )}
        <Card>
          <SectionLinks sections={sections.filter(({ id }) => id === `${edition}-riskFactors`)} />
        </Card>
        <Text variant="caption" textAlign="center" marginTop="xs">
          {editions[edition].title}
        </Text>
      </ScrollColumn>
    </Screen>
  );
}
