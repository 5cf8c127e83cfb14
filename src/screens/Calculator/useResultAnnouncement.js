import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectCalculation } from '../../stores/selectCalculation';
import { useStores } from '../../stores/StoresContext';

function describeForScreenReader({ stage, advice }) {
  if (stage !== 'result') return null;
  const parts = [advice.headline, ...advice.cautions, advice.followUps[0]];
  return parts.map(({ title }) => title).join('. ');
}

/** Announces the recommendation once typing settles, and again when it changes. */
export function useResultAnnouncement() {
  const { calculator } = useStores();
  useEffect(() => {
    let previousText = null;
    return calculator.subscribe((state) => {
      const text = state.typingField ? null : describeForScreenReader(selectCalculation(state));
      if (text !== null && text !== previousText) AccessibilityInfo.announceForAccessibility(text);
      previousText = text;
    });
  }, [calculator]);
}
