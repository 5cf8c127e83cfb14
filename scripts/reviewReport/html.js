import escapeHtml from 'escape-html';

/** A cell is text, or an array of lines. All text is escaped. */
function renderCell(cell) {
  return [cell ?? ''].flat().map(escapeHtml).join('<br>');
}

export function renderTable(headings, rows, className = '') {
  const renderRow = (tag, cells) =>
    `<tr>${cells.map((cell) => `<${tag}>${renderCell(cell)}</${tag}>`).join('')}</tr>`;
  const body = rows.map((cells) => renderRow('td', cells)).join('\n');
  return `<table class="${className}"><thead>${renderRow('th', headings)}</thead><tbody>${body}</tbody></table>`;
}

export function renderParagraph(text) {
  return `<p>${escapeHtml(text)}</p>`;
}

export function renderSection(title, ...parts) {
  return `<section><h2>${escapeHtml(title)}</h2>\n${parts.flat().join('\n')}</section>`;
}

export function renderSubsection(title, ...parts) {
  return `<article><h3>${escapeHtml(title)}</h3>\n${parts.join('\n')}</article>`;
}

export function renderList(items) {
  return `<ul>${items.map((item) => `<li>${escapeHtml(item)}</li>`).join('')}</ul>`;
}
