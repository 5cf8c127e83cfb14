import {
  findMatchingRow,
  isEmergency,
  matchesCondition,
  MILLISECONDS_PER_HOUR,
  needsPhototherapy,
} from '../engine';
import { followUpTexts, notices, phrases } from '../guideline';
import { fillPhrase, joinParts } from '../utils/text';

function listFollowUpIds(facts) {
  const { followUpId, followUpWithRiskFactorsId, phototherapyStatus, recommendation } = facts;
  // The advice with other risk factors is never the later one, so it leads.
  if (dependsOnOtherRiskFactors(facts)) {
    return [
      { id: followUpWithRiskFactorsId, qualifier: notices.withOtherRiskFactors },
      { id: followUpId, qualifier: notices.withoutOtherRiskFactors },
    ];
  }
  const isStoppedUnderThreshold =
    phototherapyStatus === 'stopped' && !needsPhototherapy(recommendation);
  const addsReboundCheck =
    followUpId === 'stopPhototherapyOption' ||
    (isStoppedUnderThreshold && followUpId !== 'reboundCheck');
  return addsReboundCheck ? [{ id: followUpId }, { id: 'reboundCheck' }] : [{ id: followUpId }];
}

/** Returns the follow-up items of a result, in display order. */
export function describeFollowUps(facts, { fillText, selectTexts }) {
  // The serum test comes first, so an interval from a skin reading must not read as its deadline.
  const isProvisional =
    facts.cautionIds.includes('confirmWithSerum') && !isEmergency(facts.recommendation);

  return listFollowUpIds(facts).map(({ id, qualifier }) => {
    const candidateRows = followUpTexts.filter(({ ids }) => ids.includes(id));
    const { title, details, isList, window } = findMatchingRow(candidateRows, facts);
    const detailTexts = selectTexts(details);
    const hasWindow = window && !isProvisional && matchesCondition(window.when, facts);
    return {
      qualifier: joinParts([isProvisional && notices.ifSerumAgrees, qualifier], ' · '),
      title: fillText(title),
      detail: isList ? '' : detailTexts.join(' '),
      listItems: isList ? detailTexts : [],
      window: hasWindow ? window : null,
    };
  });
}

/** True when the 2004 follow-up differs with risk factors that the app does not ask for. */
export function dependsOnOtherRiskFactors({ followUpId, followUpWithRiskFactorsId }) {
  return followUpWithRiskFactorsId !== null && followUpWithRiskFactorsId !== followUpId;
}

/**
 * Writes a follow-up's `window` as clock times, using `formatTimestamp`. Returns null when the
 * follow-up has no window or the age was typed in hours.
 */
export function describeClockWindow(window, { ageMode, birthAt, sampleAt }, formatTimestamp) {
  if (window === null || ageMode !== 'times') return null;
  const originAt = window.origin === 'birth' ? birthAt : sampleAt;
  const formatOffset = (hours) => formatTimestamp(originAt + hours * MILLISECONDS_PER_HOUR);
  const { deadline, range } = phrases.clockWindow;
  return fillPhrase(window.startHours === 0 ? deadline : range, {
    start: formatOffset(window.startHours),
    end: formatOffset(window.endHours),
  });
}
