import { calculateSample } from '../../dev/calculateSample';
import { buildNote } from '../../src/advice/buildNote';
import examples from './examples.json';
import { renderParagraph, renderSection, renderSubsection, renderTable } from './html';

const buildExampleNote = (inputs) => buildNote(calculateSample(inputs, Date.now()), true);

export function renderExampleSection() {
  return renderSection(
    'Worked examples',
    renderParagraph(
      'The app calculated these notes. They show how the rules and phrases combine, as a clinician would copy them into the record.',
    ),
    examples.map(({ title, inputs }) =>
      renderSubsection(
        title,
        renderTable(['Note'], [[buildExampleNote(inputs).split('\n')]], 'example'),
      ),
    ),
  );
}
