import { buildNote } from '../../src/advice/buildNote';
import { createEntry } from '../../src/inputs/bilirubinEntry';
import { createInitialInputs } from '../../src/inputs/calculatorInputs';
import { selectSettledCalculation } from '../../src/stores/selectCalculation';
import examples from './examples.json';
import { renderParagraph, renderSection, renderSubsection, renderTable } from './html';

function buildExampleNote({ unit = 'mgdl', bilirubinText, ...typedInputs }) {
  const inputs = {
    ...createInitialInputs({ defaultEdition: 'current', defaultUnit: unit }),
    ...typedInputs,
    bilirubin: createEntry(unit, bilirubinText),
  };
  return buildNote(selectSettledCalculation({ inputs, editedAt: Date.now() }), true);
}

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
