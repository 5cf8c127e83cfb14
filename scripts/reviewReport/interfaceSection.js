import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { extractTexts } from './extractTexts';
import { renderList, renderParagraph, renderSection, renderSubsection } from './html';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

// Engine errors, style values and route names are never shown.
const EXCLUDED_FILES = /^(engine|components\/theme)\/|^Navigator\.js$|\.test\.js$/;

const GROUP_TITLES = {
  advice: 'Review status',
  components: 'Shared controls',
  inputs: 'Input errors',
  shared: 'Messages on several screens',
  utils: 'Number errors and formats',
};

function getGroupTitle(filePath) {
  const [directory, screenName] = filePath.split('/');
  const groupName = directory === 'screens' ? screenName : directory;
  return GROUP_TITLES[groupName] ?? `${groupName.replace(/\B[A-Z]/g, ' $&')} screen`;
}

/** Returns a Map from group title to the texts that are written in the code. */
function collectInterfaceTexts() {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => filePath.endsWith('.js') && !EXCLUDED_FILES.test(filePath))
    .sort();
  const textsByGroup = new Map();
  for (const filePath of filePaths) {
    const title = getGroupTitle(filePath);
    for (const text of extractTexts(readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))) {
      textsByGroup.set(title, (textsByGroup.get(title) ?? new Set()).add(text));
    }
  }
  return textsByGroup;
}

export function renderInterfaceSection() {
  return renderSection(
    'Appendix: labels, prompts and errors',
    renderParagraph(
      'These are the app’s remaining texts. They give no clinical advice, so the checksum does not cover them.',
    ),
    [...collectInterfaceTexts()].map(([title, texts]) =>
      renderSubsection(title, renderList([...texts])),
    ),
  );
}
