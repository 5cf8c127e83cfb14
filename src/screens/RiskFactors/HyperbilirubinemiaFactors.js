import { Fragment } from 'react';
import { Card, CardSection } from '../../components/Card';
import { InfoSection } from '../../components/InfoSection';
import { Text } from '../../components/theme';
import { notices, phrases } from '../../guideline';

export function HyperbilirubinemiaFactors({ factors, edition }) {
  return (
    <Card>
      <InfoSection
        icon="event"
        backgroundColor="primaryContainer"
        title={notices.hyperbiliRiskTitle}
        detail={notices.hyperbiliRiskDetail}
      />
      {factors.map(({ id, group, title, detail }, index) => (
        <Fragment key={id}>
          {group !== factors[index - 1]?.group && (
            <CardSection paddingVertical="m" backgroundColor="surfaceVariant">
              <Text role="heading" variant="label" color="onSurfaceVariant">
                {phrases.riskFactorGroups[group]}
              </Text>
            </CardSection>
          )}
          <InfoSection title={title} detail={detail} />
        </Fragment>
      ))}
      <CardSection>
        <Text variant="secondary">{notices.hyperbiliRiskFootnotes[edition]}</Text>
      </CardSection>
    </Card>
  );
}
