import { fillTemplate } from '../../src/advice/fillTemplate';
import {
  cautions,
  editions,
  followUpRules,
  followUpTexts,
  headlines,
  limits,
  nextSteps,
  notices,
  phrases,
  riskFactors,
  sections,
} from '../../src/guideline';
import { describeCondition, splitNames } from './describeCondition';
import { renderParagraph, renderSection, renderSubsection, renderTable } from './html';

const FIRST_MATCH = renderParagraph('The first row that matches applies.');

// The rules that are code in src/engine/. Their numbers are the named limits.
const ENGINE_RULES = [
  'Thresholds are interpolated linearly between tabulated hours and rounded to 0.1 mg/dL, halves up. Beyond either end of a curve, its end value is held.',
  'A value is compared with a level as both are displayed in the selected unit. A value on a line counts as having reached it.',
  'The recommendation is the first of: exchange, escalation (2022 only) and phototherapy, each at or above its threshold; near phototherapy, within nearPhotoGapMgdl; below.',
  'The escalation threshold is the exchange threshold minus escalationBelowExchangeMgdl.',
  'In 2022, a rise during phototherapy selects the with-risk exchange and escalation curves. The phototherapy curve is unchanged.',
  'The 2022 stop level is the phototherapy threshold at the start age minus stopBelowPhotoMgdl.',
  'The 2004 risk zone is given only within the tabulated hours, for an infant who never had phototherapy.',
  'The rate of rise runs from the latest earlier value to the current one.',
  'Home phototherapy is ruled out under termWeeks, under homePhototherapyMinAgeHours, with a neurotoxicity risk factor or any phototherapy, over the threshold plus homePhototherapyMaxAboveMgdl, and in 2004.',
  'After stopping, and when stopping is an option, the rebound check is shown as well, unless a treatment threshold is reached.',
];

const UNITS_BY_SUFFIX = {
  MgdlPerHour: 'mg/dL per hour',
  Mgdl: 'mg/dL',
  Hours: 'h',
  Weeks: 'weeks',
};

/** Replaces each name of a limit in `text` with its value and unit. */
function fillLimits(text) {
  return text.replace(
    /\b[a-z]\w+?(MgdlPerHour|Mgdl|Hours|Weeks)\b/g,
    (name, suffix) => `${limits[name]} ${UNITS_BY_SUFFIX[suffix]}`,
  );
}

/** Writes each calculated value, such as `{stopLevel}`, as "[stop level]". */
function bracketPlaceholders(template) {
  return template.replace(/\{(\w+)\}/g, (placeholder, name) => `[${splitNames(name)}]`);
}

function formatSentence(template) {
  return fillTemplate(bracketPlaceholders(template), 'mgdl');
}

function listSentences(rows) {
  return rows.map(
    ({ when, text }) => (when ? `[${describeCondition(when)}] ` : '') + formatSentence(text),
  );
}

/** Lists `[name, value]` for each leaf of a nested object. */
function listLeaves(value, name = '') {
  if (typeof value !== 'object' || Array.isArray(value)) return [[name, [value].flat().join(', ')]];
  return Object.entries(value).flatMap(([key, child]) =>
    listLeaves(child, `${name && `${name}: `}${splitNames(key)}`),
  );
}

function renderFollowUpRules(title, rules, hasRiskFactorColumn = false) {
  const rows = rules.map(({ when, followUpId, followUpWithRiskFactorsId }) => [
    describeCondition(when),
    ...[followUpId, followUpWithRiskFactorsId].filter(Boolean).map(splitNames),
  ]);
  const headings = [
    'When',
    'Follow-up',
    ...(hasRiskFactorColumn ? [notices.withOtherRiskFactors] : []),
  ];
  return renderSubsection(title, renderTable(headings, rows));
}

function describeWindow({ origin, startHours, endHours, when }) {
  return `${startHours}–${endHours} h from ${origin}${when ? ` [${describeCondition(when)}]` : ''}`;
}

function renderFollowUpSection() {
  const { treatmentRules, untreatedRules, soonerRecheck } = followUpRules;
  const wordingRows = followUpTexts.map(({ ids, when, title, details, window }) => [
    ids.map(splitNames),
    describeCondition(when),
    [formatSentence(title), ...listSentences(details)],
    window && describeWindow(window),
  ]);
  return renderSection(
    'Follow-up',
    FIRST_MATCH,
    renderFollowUpRules('Both editions, first', treatmentRules),
    renderFollowUpRules('Otherwise, 2022', untreatedRules.current),
    renderFollowUpRules('Otherwise, 2004', untreatedRules.previous, true),
    renderFollowUpRules(
      `Then no later than this (${describeCondition(soonerRecheck.when)})`,
      soonerRecheck.rules,
    ),
    renderParagraph(
      `From soonest: ${soonerRecheck.soonestFirst.map(splitNames).join('; ')}; all others.`,
    ),
    renderSubsection(
      'Wording',
      renderTable(['Follow-up', 'When', 'The app says', 'Clock window'], wordingRows),
    ),
  );
}

function renderChecklist({ title, when, introduction, items, footnote }) {
  const lines = [introduction, ...listSentences(items), footnote];
  return renderSubsection(
    title,
    renderTable(['When', 'The app says'], [[describeCondition(when), lines.filter(Boolean)]]),
  );
}

export function renderRuleSections() {
  const getYear = (edition) => editions[edition].year;
  return [
    renderSection(
      'Calculation',
      renderTable(
        ['Rule'],
        ENGINE_RULES.map((rule) => [fillLimits(rule)]),
      ),
      renderSubsection('Limits', renderTable(['Name', 'Value'], listLeaves(limits))),
    ),
    renderSection(
      'Headlines',
      FIRST_MATCH,
      renderTable(
        ['When', 'Headline', 'History tag', 'Tone'],
        headlines.map(({ when, title, tag, tone }) => [
          describeCondition(when),
          title,
          tag,
          splitNames(tone),
        ]),
      ),
    ),
    renderFollowUpSection(),
    renderSection(
      'Cautions',
      renderTable(
        ['Caution', 'When', 'The app says'],
        cautions.map(({ id, appliesWhen, title, details }) => [
          splitNames(id),
          fillLimits(appliesWhen),
          [title, ...listSentences(details)],
        ]),
      ),
    ),
    renderSection(
      'Next steps',
      renderTable(
        ['When', 'The app says'],
        nextSteps.steps.map(({ when, text }) => [describeCondition(when), formatSentence(text)]),
      ),
      renderChecklist(nextSteps.homePhototherapy),
      renderChecklist(nextSteps.encephalopathy),
    ),
    renderSection(
      'Risk factors',
      renderTable(
        ['Edition', 'List', 'Factor', 'Explanation'],
        riskFactors.map(({ edition, category, group, title, detail }) => [
          getYear(edition),
          [category === 'neuro' ? 'neurotoxicity' : 'hyperbilirubinemia', group]
            .filter(Boolean)
            .join(', '),
          title,
          detail,
        ]),
      ),
    ),
    renderSection(
      'Phrases around a result',
      renderTable(
        ['Name', 'The app says'],
        listLeaves(phrases).map(([name, phrase]) => [name, bracketPlaceholders(phrase)]),
      ),
    ),
    renderSection(
      'Other wording',
      renderTable(['Name', 'The app says'], listLeaves({ ...notices, editions })),
    ),
    renderSection(
      'Guideline links',
      renderTable(
        ['Section', 'Summary', 'Link'],
        sections.map(({ edition, title, location, summary, url }) => [
          [`${getYear(edition)}: ${title}`, location],
          formatSentence(summary),
          url,
        ]),
        'links',
      ),
    ),
  ];
}
