import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

const cellXml = (value, at) =>
  typeof value === 'number'
    ? `<c r="${at}"><v>${value}</v></c>`
    : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells
    .map((value, place) => cellXml(value, `${'ABCDEFGH'[place]}${index + 1}`))
    .join('')}</row>`;

/** A small xlsx file from `{sheetName: rows}`. Each sheet declares too small a size, as some writers do. */
export const workbookOf = sheets => {
  const names = Object.keys(sheets);
  const each = write => names.map((name, i) => write(name, i + 1));
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${n}.xml"/>`).join('')}</Relationships>`,
    ],
    ...each((name, n) => [
      `xl/worksheets/sheet${n}.xml`,
      `<worksheet><dimension ref="A1"/><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  const files = parts.map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
};
