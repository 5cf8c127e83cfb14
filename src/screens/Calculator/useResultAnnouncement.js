import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectCalculation } from '../../stores/selectCalculation';
import { useStores } from '../../stores/StoresContext';
import { selectStatus } from './selectStatus';

function describeForScreenReader(calculation) {
  const { stage, advice, errors } = calculation;
  if (stage === 'invalid') return Object.values(errors)[0].message;
  if (stage === 'unitQuestion') return selectStatus(calculation).title;
  if (stage !== 'result') return null;
  const parts = [advice.headline, ...advice.cautions, advice.followUps[0]];
  return parts.map(({ title }) => title).join('. ');
}

/** Announces the recommendation or the error once typing settles, and again when it changes. */
export function useResultAnnouncement() {
  const { calculator } = useStores();
  useEffect(() => {
    let previousText = null;
    return calculator.subscribe((state) => {
      const text = state.isTyping ? null : describeForScreenReader(selectCalculation(state));
      if (text !== null && text !== previousText) AccessibilityInfo.announceForAccessibility(text);
      previousText = text;
    });
  }, [calculator]);
}
