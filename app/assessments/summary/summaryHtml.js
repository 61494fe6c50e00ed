import escapeHtml from 'escape-html';
import { colors } from '@/constants/theme';

// Two columns at this size keep all 52 items on one page. The margin is padding, because
// expo-print applies `@page` margins only on Android.
const STYLES = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 13mm 15mm; font: 10pt/1.25 sans-serif; color: ${colors.gray[800]}; }
  header { padding-bottom: 6pt; border-bottom: 2pt solid ${colors.purple[700]}; }
  h1 { margin: 0 0 6pt; font-size: 19pt; }
  h2 { margin: 10pt 0 2pt; font-size: 12pt; color: ${colors.purple[700]}; }
  .rows { display: grid; grid-template-columns: 1fr 1fr; column-gap: 20pt; }
  p { display: flex; justify-content: space-between; gap: 8pt; margin: 0; padding: 1pt 0; }
  section p { border-bottom: 0.5pt solid ${colors.gray[300]}; }
  span { white-space: nowrap; }
  b { text-align: right; overflow-wrap: anywhere; }
  footer { margin-top: 12pt; font-size: 9pt; color: ${colors.gray[600]}; word-break: keep-all; }
`;

function renderRow({ label, value = '' }) {
  return `<p><span>${escapeHtml(label)}</span><b>${escapeHtml(value)}</b></p>`;
}

function renderRows(rows) {
  return `<div class="rows">${rows.map(renderRow).join('')}</div>`;
}

function renderArea({ title, difficulties }, noDifficultyText) {
  const rows = difficulties.length > 0 ? difficulties : [{ label: noDifficultyText }];
  return `<section><h2>${escapeHtml(title)}</h2>${renderRows(rows)}</section>`;
}

/** Returns a printable document for the result of `buildSummaryContent`. */
export function renderSummaryHtml({ title, facts, areas, noDifficultyText, notice }) {
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header><h1>${escapeHtml(title)}</h1>${renderRows(facts)}</header>
    <main>${areas.map((area) => renderArea(area, noDifficultyText)).join('')}</main>
    <footer>${escapeHtml(notice)}</footer>
  </body>
</html>`;
}
