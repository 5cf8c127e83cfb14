import cautions from './cautions.json';
import curves2004 from './curves2004.json';
import curves2022 from './curves2022.json';
import editions from './editions.json';
import followUpRules from './followUpRules.json';
import followUpTexts from './followUpTexts.json';
import headlines from './headlines.json';
import limits from './limits.json';
import nextSteps from './nextSteps.json';
import notices from './notices.json';
import phrases from './phrases.json';
import provenance from './provenance.json';
import riskFactors from './riskFactors.json';
import sections from './sections.json';

const curves = [...curves2022, ...curves2004];

/** Everything that a clinician's sign-off covers. */
const clinicalData = {
  cautions,
  curves,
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
};

export {
  cautions,
  clinicalData,
  curves,
  editions,
  followUpRules,
  followUpTexts,
  headlines,
  limits,
  nextSteps,
  notices,
  phrases,
  provenance,
  riskFactors,
  sections,
};
