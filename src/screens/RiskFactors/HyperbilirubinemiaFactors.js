import { Fragment } from 'react';
import { Card, CardSection } from '../../components/Card';
import { InfoSection } from '../../components/InfoSection';
import { Text } from '../../components/theme';
import { notices } from '../../guideline';

const GROUP_TITLES = { major: 'Major risk factors', minor: 'Minor risk factors' };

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
                {GROUP_TITLES[group]}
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
