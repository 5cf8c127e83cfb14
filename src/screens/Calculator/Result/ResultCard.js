import { memo } from 'react';
import { Card, CardSection } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/theme';
import { notices } from '../../../guideline';
import { useCalculation } from '../../../stores/StoresContext';
import { selectStatus } from '../selectStatus';
import { Actions } from './Actions';
import { Cautions } from './Cautions';
import { ChartThumbnail } from './ChartThumbnail';
import { FollowUpFootnote, FollowUps } from './FollowUps';
import { Headline, UnitQuestion } from './Headline';
import { NextSteps, RiskZone, Trend } from './Findings';
import { References } from './References';
import { Thresholds } from './Thresholds';

function Prompt() {
  const { tone, title, detail } = useCalculation(selectStatus);
  const needsGestation = useCalculation(({ inputs }) => inputs.gestWeeks === null);
  const isError = tone === 'error';
  return (
    <EmptyState
      icon={isError ? 'error-outline' : 'show-chart'}
      tone={isError ? 'error' : 'reassuring'}
      title={title}
      detail={needsGestation && !isError ? `${detail}\n${notices.gestationRange}` : detail}
    />
  );
}

/** Each part subscribes to its own slice of the calculation, so this renders only once. */
function Result() {
  return (
    <>
      <Headline />
      <UnitQuestion />
      <Cautions isUrgent />
      <FollowUps />
      <FollowUpFootnote />
      <Cautions isUrgent={false} />
      <RiskZone />
      <Thresholds />
      <Trend />
      <NextSteps />
      <ChartThumbnail />
      <Actions />
      <References />
    </>
  );
}

export const ResultCard = memo(function ResultCard() {
  const hasThresholds = useCalculation(({ thresholds }) => thresholds !== null);
  return (
    <Card testID="result-card">
      {hasThresholds ? <Result /> : <Prompt />}
      <CardSection>
        <Text variant="secondary" textAlign="center">
          {notices.decisionSupport}
        </Text>
      </CardSection>
    </Card>
  );
});
