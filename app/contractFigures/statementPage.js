import { themes } from '../config/theme';
import { EVIDENCE, PARTS } from './statementFigures';

const { colors, tones } = themes.light;
const STYLE = `
@page { size: A4 landscape; margin: 12mm;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8pt sans-serif; } }
body { margin: 0; font: 9pt/1.4 system-ui, sans-serif; color: ${colors.text}; print-color-adjust: exact; }
h1 { display: flex; justify-content: space-between; margin: 0; padding-bottom: 2mm; font-size: 16pt; color: ${colors.header}; border-bottom: 2pt solid; }
h2 { display: flex; justify-content: space-between; margin: 5mm 0 1mm; font-size: 10pt; }
dl { display: flex; gap: 8mm; margin: 4mm 0; }
dl div { flex: 1; min-width: 0; }
dt { display: flex; gap: 3mm; color: ${colors.muted}; font-size: 8pt; }
dd { margin: 0; font-size: 11pt; font-weight: bold; }
dd, tbody th { overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, footer { break-inside: avoid; }
th, td { padding: 0.8mm 1mm; font-size: 8pt; text-align: center; border-bottom: 0.5pt solid ${colors.outline}; }
th:first-child { width: 27%; text-align: start; }
thead th { vertical-align: top; font-size: 7pt; background: ${tones.neutral.tint}; }
thead bdi, dd bdi[lang] { display: table; }
thead th + th bdi { margin: auto; }
thead bdi + bdi, tbody th { font-weight: normal; }
.total > * { font-weight: bold; border-block: 1.5pt solid; background: ${tones.neutral.tint}; }
footer p { display: flex; gap: 8mm; margin: 0.6mm 0; font-size: 7.5pt; }
footer p bdi { flex: 1; }`;

const DEFINITIONS = [
  'planned',
  'done',
  'missed',
  'cancelled',
  'skipped',
  'evidence',
];
const ONLY_IN_A_RUNNING_MONTH = ['pending', 'scheduled'];

const escaped = text =>
  String(text).replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);
const isolated = text => `<bdi>${escaped(text)}</bdi>`;

/**
 * A month's statement as a whole HTML page for A4, headed in both languages. Its total
 * comes first, since hundreds of lines run to many sheets.
 * `languages` is `[{code, dir, t, format}]`; the first sets the page's direction.
 */
const statementPage = ({
  statement: { from, lines, total },
  contract,
  organisationName,
  now,
  languages,
}) => {
  const [first] = languages;
  const inBoth = words =>
    languages
      .map(
        each =>
          `<bdi lang="${each.code}" dir="${each.dir}">${escaped(words(each))}</bdi>`,
      )
      .join('');
  const say = key => inBoth(({ t }) => t(key));
  const figures = [{ name: 'planned' }, ...PARTS, ...EVIDENCE]
    .map(({ name }) => name)
    .filter(name => total[name] > 0 || !ONLY_IN_A_RUNNING_MONTH.includes(name));
  const fact = (name, html) =>
    `<div><dt>${say(`contractFigures.page.${name}`)}</dt><dd>${html}</dd></div>`;
  const cells = row =>
    `<th scope="row">${isolated(row.name)}</th>` +
    figures.map(name => `<td>${first.format.number(row[name])}</td>`).join('');
  const month = from.slice(0, 7);
  const title = `${first.t('contractFigures.page.title')} ${contract.number} ${month}`;

  return `<!doctype html>
<html lang="${first.code}" dir="${first.dir}">
<head><meta charset="utf-8"><title>${escaped(title)}</title><style>${STYLE}</style></head>
<body>
<h1>${say('contractFigures.page.title')}</h1>
<dl>
${fact('organisation', isolated(organisationName))}
${fact('beneficiary', isolated(contract.beneficiaryName))}
${fact('contract', isolated(contract.number))}
${fact(
  'month',
  inBoth(({ format }) => format.month(month)),
)}
${fact(
  'issued',
  inBoth(({ format }) => `${format.date(now)} ${format.time(now)}`),
)}
</dl>
<table>
<thead><tr>${['line', ...figures]
    .map(name => `<th scope="col">${say(`messages.statement.${name}`)}</th>`)
    .join('')}</tr></thead>
<tbody>
<tr class="total">${cells(total)}</tr>
${lines.map(line => `<tr>${cells(line)}</tr>`).join('\n')}
</tbody>
</table>
<footer>
<h2>${say('contractFigures.page.definitions')}</h2>
${DEFINITIONS.map(name => `<p>${say(`contractFigures.definition.${name}`)}</p>`).join('\n')}
</footer>
</body>
</html>`;
};

export default statementPage;
