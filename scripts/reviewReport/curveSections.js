import { HOURS_PER_DAY } from '../../src/engine';
import { curves } from '../../src/guideline';
import { renderParagraph, renderSection, renderSubsection, renderTable } from './html';

const HOURS_OF_DAY = [...Array(HOURS_PER_DAY).keys()];
const DAYS = [...Array(15).keys()];

const KIND_NAMES = {
  photo: 'Phototherapy',
  exchange: 'Exchange',
  zoneP40: '40th',
  zoneP75: '75th',
  zoneP95: '95th',
};

const formatPoint = ({ points }, hour) =>
  points.find((point) => point.hour === hour)?.mgdl.toFixed(1);

function renderDayByHourTable(curve) {
  const [, weeks, risk] = curve.group.match(/(\d+)w-(\w+)/);
  const isLastOfItsTable = !curves.some(
    ({ kind, group }) => kind === curve.kind && group === `${Number(weeks) + 1}w-${risk}`,
  );
  const gestation = `${weeks} weeks${isLastOfItsTable ? ' or more' : ''}`;
  const rows = DAYS.map((day) => [
    day,
    ...HOURS_OF_DAY.map((hour) => formatPoint(curve, day * HOURS_PER_DAY + hour)),
  ]);
  return renderSubsection(
    `${KIND_NAMES[curve.kind]}, ${gestation}, ${risk === 'withRisk' ? 'with a' : 'no'} neurotoxicity risk factor`,
    renderTable(['Day', ...HOURS_OF_DAY], rows, 'numbers'),
  );
}

function renderHourTable(title, tableCurves) {
  const headings = tableCurves.map(({ kind, group }) =>
    group === 'all' ? KIND_NAMES[kind] : `${KIND_NAMES[kind]}, ${group} risk`,
  );
  const rows = tableCurves[0].points.map(({ hour }) => [
    hour,
    ...tableCurves.map((curve) => formatPoint(curve, hour)),
  ]);
  return renderSubsection(title, renderTable(['Hour', ...headings], rows, 'numbers'));
}

export function renderCurveSections() {
  const previousCurves = curves.filter(({ edition }) => edition === 'previous');
  return [
    renderSection(
      '2022 tables, in mg/dL',
      renderParagraph(
        'A row is a completed day and a column is the hour of that day. Compare with Supplemental Tables 1–4.',
      ),
      curves.filter(({ edition }) => edition === 'current').map(renderDayByHourTable),
    ),
    renderSection(
      '2004 curves, in mg/dL',
      renderHourTable(
        'Thresholds: compare with Figures 3 and 4',
        previousCurves.filter(({ group }) => group !== 'all'),
      ),
      renderHourTable(
        'Percentiles: compare with Figure 2',
        previousCurves.filter(({ group }) => group === 'all'),
      ),
    ),
  ];
}
