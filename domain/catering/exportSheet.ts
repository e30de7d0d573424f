import escapeHtml from 'escape-html';
import type { Language } from '@/constants/languages';
import { lightTheme } from '@/constants/theme';
import type {
  CateringSheet,
  SheetRow,
  SheetSection,
  SheetTable,
} from '@/domain/catering/buildSheet';

/** The only fields of a row that may leave the app. */
type ExportedRow = Pick<SheetRow, 'label' | 'detail' | 'value'>;

const { colors } = lightTheme;
const PRINT_STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.4 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 20pt; }
  p, small { margin: 0; color: ${colors.textSecondary}; }
  small { display: block; }
  section { margin-top: 18pt; }
  section + section { break-inside: avoid; }
  h2 { margin: 0; padding-bottom: 3pt; font-size: 14pt; border-bottom: 2pt solid ${colors.primary}; break-after: avoid; }
  table { width: 100%; margin-top: 8pt; border-collapse: collapse; }
  caption { text-align: start; font-weight: 600; }
  tr { break-inside: avoid; }
  td { padding: 3pt 0; border-bottom: 0.5pt solid ${colors.track}; vertical-align: top; white-space: pre-line; }
  td + td { padding-left: 12pt; text-align: end; font-weight: 700; white-space: nowrap; }
`;

function renderRow({ label, detail, value }: ExportedRow): string {
  return `<tr><td><bdi>${escapeHtml(label)}</bdi><small>${escapeHtml(detail)}</small></td><td>${escapeHtml(value)}</td></tr>`;
}

function renderTable({ caption, rows }: SheetTable): string {
  return `<table><caption>${escapeHtml(caption)}</caption>${rows.map(renderRow).join('')}</table>`;
}

function renderSection({ heading, tables }: SheetSection): string {
  return `<section><h2>${escapeHtml(heading)}</h2>${tables.map(renderTable).join('')}</section>`;
}

export function renderSheetHtml(
  { title, details, sections }: CateringSheet,
  language: Language,
): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(details.join(' · '))}</p>
${sections.map(renderSection).join('\n')}
</body>
</html>`;
}

/** Continuation lines are indented, so that a line of a guest's answer cannot pass for a row. */
function formatRow({ label, detail, value }: ExportedRow): string {
  return `• ${label.replace(/\n/g, '\n  ')}${detail && ` (${detail})`}${value && `: ${value}`}`;
}

export function formatSheetText({
  title,
  details,
  sections,
}: CateringSheet): string {
  const blocks = sections.flatMap(({ heading, tables }) => [
    [`— ${heading} —`],
    ...tables.map(({ caption, rows }) => [caption, ...rows.map(formatRow)]),
  ]);
  return [[title, ...details], ...blocks]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
