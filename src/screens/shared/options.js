import { editions } from '../../guideline';
import { METHOD_LABELS, UNIT_LABELS } from '../../utils/formatValues';

const createOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const UNIT_OPTIONS = createOptions(UNIT_LABELS);
export const METHOD_OPTIONS = createOptions(METHOD_LABELS);

export const EDITION_OPTIONS = Object.entries(editions).map(([value, { name, year }]) => ({
  value,
  label: `${name} · ${year}`,
  shortLabel: name,
}));
