import { convertBilirubin } from '../engine';
import { limits } from '../guideline';
import { formatLevel, formatRate, UNIT_LABELS } from '../utils/formatValues';

const PLACEHOLDER = /\{(\w+)(?::([\d.-]+))?\}/g;

function formatFixedLevels(argument, unit) {
  const values = argument.split('-').map((mgdl) => convertBilirubin(Number(mgdl), 'mgdl', unit));
  return `${values.join('–')} ${UNIT_LABELS[unit]}`;
}

/**
 * Writes the levels in a guideline sentence in `unit`. `{mgdl:2}` and `{mgdl:2-3}` are fixed
 * levels, `{mgdlRate:0.2}` is a fixed rate, and any other name is a key of `levelsMgdl`.
 */
export function fillTemplate(template, unit, levelsMgdl = {}) {
  return template.replace(PLACEHOLDER, (placeholder, name, argument) => {
    if (name === 'mgdl') return formatFixedLevels(argument, unit);
    if (name === 'mgdlRate') {
      return formatRate(Number(argument) * (unit === 'umol' ? limits.umolPerMgdl : 1), unit);
    }
    if (!Number.isFinite(levelsMgdl[name])) {
      throw new Error(`levelsMgdl.${name} is ${levelsMgdl[name]} for template "${template}".`);
    }
    return formatLevel(levelsMgdl[name], unit);
  });
}
