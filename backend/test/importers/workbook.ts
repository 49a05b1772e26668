import { zipSync } from 'fflate';

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const cell = (value: string | number, ref: string) =>
  typeof value === 'number'
    ? `<c r="${ref}"><v>${value}</v></c>`
    : `<c r="${ref}" t="inlineStr"><is><t>${value}</t></is></c>`;

/** An xlsx file whose sheets all hold these rows of up to six cells, and then `moreXml`. */
export function workbook(rows: (string | number)[][], moreXml = '', names = ['A']) {
  const data = rows.map((cells, y) => {
    const xml = cells.map((value, x) => cell(value, `${'ABCDEF'[x]}${y + 1}`));
    return `<row r="${y + 1}">${xml.join('')}</row>`;
  });
  const sheets = names.map(
    (name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`,
  );
  const links = names.map(
    (_, at) =>
      `<Relationship Id="s${at}" Type="${OFFICE}/worksheet" Target="worksheets/${at}.xml"/>`,
  );
  const sheet = Buffer.from(
    `<worksheet><sheetData>${data.join('')}${moreXml}</sheetData></worksheet>`,
  );
  return zipSync({
    'xl/workbook.xml': Buffer.from(
      `<workbook xmlns:r="${OFFICE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': Buffer.from(`<Relationships>${links.join('')}</Relationships>`),
    ...Object.fromEntries(names.map((_, at) => [`xl/worksheets/${at}.xml`, sheet])),
  });
}
