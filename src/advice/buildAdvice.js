import {
  filterMatchingRows,
  findMatchingRow,
  getStopThreshold,
  matchesCondition,
  needsPhototherapy,
} from '../engine';
import { cautions, headlines, nextSteps, notices, phrases, sections } from '../guideline';
import { dependsOnOtherRiskFactors, describeFollowUps } from './describeFollowUps';
import { describeTrend } from './describeTrend';
import { fillTemplate } from './fillTemplate';

export function getHeadline(result) {
  const { title, tag, tone } = findMatchingRow(headlines, result.facts);
  return { title, tag, tone };
}

function describeRiskZone({ edition, phototherapyStatus }, { riskZone, recommendation }) {
  if (edition !== 'previous') return null;
  if (riskZone === null) {
    const detail =
      phototherapyStatus === 'none' ? notices.noRiskZoneByAge : notices.noRiskZoneByPhototherapy;
    return { name: phrases.riskZone.none, detail };
  }
  const outranked = needsPhototherapy(recommendation) ? ` ${notices.riskZoneOutranked}` : '';
  return {
    name: notices.riskZoneNames[riskZone],
    detail: `${notices.riskZoneRanges[riskZone]}${outranked}`,
  };
}

function listLinkedSections(facts) {
  return sections.filter(
    ({ edition, linkedWhen }) =>
      edition === facts.edition &&
      linkedWhen.some((condition) => matchesCondition(condition, facts)),
  );
}

/** Puts an engine result into words. The card, the keypad bar and the note all use these texts. */
export function buildAdvice(input, result) {
  const { facts } = result;
  const levelsMgdl = {
    stopLevel: result.stopThresholdMgdl,
    stopLevelIfStartedNow: getStopThreshold(result.photoCurve, input.ageHours),
  };
  const fillText = (template) => fillTemplate(template, input.unit, levelsMgdl);
  const selectTexts = (rows) => filterMatchingRows(rows, facts).map(({ text }) => fillText(text));
  const { when, items, ...homePhototherapy } = nextSteps.homePhototherapy;

  return {
    headline: getHeadline(result),
    cautions: cautions
      .filter(({ id }) => result.cautionIds.includes(id))
      .map(({ id, title, details, isUrgent = false }) => ({
        id,
        title,
        detail: selectTexts(details).join(' '),
        isUrgent,
      })),
    followUps: describeFollowUps(facts, { fillText, selectTexts }),
    followUpFootnote: dependsOnOtherRiskFactors(facts) ? notices.otherRiskFactors : null,
    trend: describeTrend(input, result),
    riskZone: describeRiskZone(input, result),
    steps: selectTexts(nextSteps.steps),
    homePhototherapy: matchesCondition(when, facts)
      ? { ...homePhototherapy, items: selectTexts(items) }
      : null,
    sections: listLinkedSections(facts),
  };
}

export function describeEncephalopathy(edition) {
  const { items, ...texts } = nextSteps.encephalopathy;
  return { ...texts, items: filterMatchingRows(items, { edition }).map(({ text }) => text) };
}
