import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describeReview, serializeClinicalData } from '../../src/advice/describeReview';
import { provenance } from '../../src/guideline';
import { renderCurveSections } from './curveSections';
import { renderExampleSection } from './exampleSection';
import { renderParagraph, renderSection, renderTable } from './html';
import { renderInterfaceSection } from './interfaceSection';
import openQuestions from './openQuestions.json';
import { renderRuleSections } from './ruleSections';

const hashText = (text) => createHash('sha256').update(text).digest('hex');

function renderSignOff(dataChecksum) {
  const rows = [
    ['Data checksum (SHA-256)', dataChecksum],
    ...['Name and role', 'Date', 'Corrections needed', 'Signature'].map((name) => [name, '']),
  ];
  return renderSection(
    'Sign-off',
    renderParagraph(
      'I checked the tables, rules and wording in this pack against the publications. This sign-off holds only for data with the checksum below.',
    ),
    renderTable(['Item', 'Entry'], rows, 'sign-off'),
  );
}

/** Resolves to the clinician's review pack as one self-contained HTML document. */
export async function renderReport() {
  const dataChecksum = hashText(serializeClinicalData());
  const status = await describeReview(provenance.clinicianReview, hashText);
  const parts = [
    '<!doctype html><html lang="en"><meta charset="utf-8"><title>Bilimark clinical review</title>',
    `<style>${readFileSync(path.join(__dirname, 'report.css'), 'utf8')}</style>`,
    '<h1>Bilimark clinical review</h1>',
    renderParagraph(
      `${status}. Table version ${provenance.tableVersion}; checksum ${dataChecksum}.`,
    ),
    renderParagraph(
      'A model assembled and cross-checked this data. Answer the open questions first, tick each part as you check it, and sign at the end. Text in square brackets is a condition or a calculated value.',
    ),
    renderSection(
      'Open questions',
      renderTable(
        ['Question', 'Answer or correction'],
        openQuestions.questions.map((question) => [question, '']),
        'questions',
      ),
    ),
    renderSection(
      'Sources and how far they are verified',
      renderTable(
        ['Source', 'Citation'],
        provenance.sources.map(({ title, citation }) => [title, citation]),
      ),
      '<br>',
      renderTable(['Part', 'Basis'], openQuestions.evidence),
    ),
    ...renderRuleSections(),
    renderExampleSection(),
    ...renderCurveSections(),
    renderSignOff(dataChecksum),
    renderInterfaceSection(),
    '</html>',
  ];
  return parts.join('\n');
}
