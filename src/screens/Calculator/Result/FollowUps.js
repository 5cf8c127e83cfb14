import { describeClockWindow } from '../../../advice/describeFollowUps';
import { BulletList } from '../../../components/BulletList';
import { CardSection } from '../../../components/Card';
import { InfoSection } from '../../../components/InfoSection';
import { Text } from '../../../components/theme';
import { useCalculation, useInput } from '../../../stores/StoresContext';
import { capitalizeFirstLetter } from '../../../utils/text';
import { useRelativeTimeFormatter } from '../../shared/useRelativeTimeFormatter';
import { selectStatus } from '../selectStatus';

function ClockWindow({ window }) {
  const times = useCalculation(({ inputs: { ageMode, birthAt, sampleAt } }) => ({
    ageMode,
    birthAt,
    sampleAt,
  }));
  const text = describeClockWindow(window, times, useRelativeTimeFormatter());
  return (
    <Text variant="label" color="primary">
      {capitalizeFirstLetter(text ?? '')}
    </Text>
  );
}

function selectFollowUps(calculation) {
  if (calculation.stage === 'unitQuestion') return [];
  // A placeholder row keeps the card's height steady while the user types.
  return (
    calculation.advice?.followUps ?? [
      { title: 'Follow-up', detail: selectStatus(calculation).detail, listItems: [] },
    ]
  );
}

export function FollowUps() {
  const followUps = useCalculation(selectFollowUps);
  const hasClockTimes = useInput('ageMode') === 'times';
  return followUps.map(({ qualifier, title, detail, listItems, window }, index) => (
    <InfoSection key={index} testID="follow-up" icon="schedule" overline={qualifier} title={title}>
      {hasClockTimes && window && <ClockWindow window={window} />}
      {detail !== '' && <Text variant="secondary">{detail}</Text>}
      {listItems.length > 0 && <BulletList items={listItems} />}
    </InfoSection>
  ));
}

export function FollowUpFootnote() {
  const footnote = useCalculation(({ advice }) => advice?.followUpFootnote ?? null);
  if (footnote === null) return null;
  return (
    <CardSection paddingVertical="m">
      <Text variant="caption">{footnote}</Text>
    </CardSection>
  );
}
