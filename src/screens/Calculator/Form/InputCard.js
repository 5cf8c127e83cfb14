import { memo } from 'react';
import { Card, CardSection } from '../../../components/Card';
import { AgeInputs } from './AgeInputs';
import { BilirubinInputs } from './BilirubinInputs';
import { EarlierValues } from './EarlierValues';
import { GestationInput } from './GestationInput';
import { PhototherapyInputs } from './PhototherapyInputs';
import { RiskInput } from './RiskInput';

export const InputCard = memo(function InputCard() {
  return (
    <Card>
      <CardSection gap="m">
        <GestationInput />
        <AgeInputs />
        <BilirubinInputs />
      </CardSection>
      <RiskInput />
      <PhototherapyInputs />
      <EarlierValues />
    </Card>
  );
});
