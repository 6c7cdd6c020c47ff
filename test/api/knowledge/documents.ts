import { pdfOfObjects } from '@meanwhile/dev/seed/pdf';
import { strToU8, zipSync } from 'fflate';
import { upload } from '../uploads/steps';

const schemas = 'http://schemas.openxmlformats.org';
const relations = `${schemas}/officeDocument/2006/relationships`;

export async function addFile(owner, name, bytes, fields = {}) {
  const { id } = await upload(owner, bytes, name);
  return owner.call('addKnowledge', { body: { kind: 'file', uploadId: id, ...fields } });
}

function officeFile(type: string, parts: Record<string, string>) {
  const main = `PartName="/${Object.keys(parts)[0]}" ContentType="application/vnd.openxmlformats-officedocument.${type}.main+xml"`;
  const types = `<Types xmlns="${schemas}/package/2006/content-types"><Override ${main}/></Types>`;
  const entries = Object.entries({ '[Content_Types].xml': types, ...parts });
  return zipSync(Object.fromEntries(entries.map(([name, xml]) => [name, strToU8(xml)])));
}

export function wordFile(opening: string, table: string[][]) {
  const paragraph = (text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
  const rows = table.map(
    (row) => `<w:tr>${row.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join('')}</w:tr>`,
  );
  return officeFile('wordprocessingml.document', {
    'word/document.xml': `<w:document xmlns:w="${schemas}/wordprocessingml/2006/main">
      <w:body>${paragraph(opening)}<w:tbl>${rows.join('')}</w:tbl></w:body></w:document>`,
  });
}

/** `{ days }` is a cell that is formatted as a date. `hidden` counts from 1, as Excel does. */
export function excelFile(
  name: string,
  table: (string | number | { days: number })[][],
  hidden: { row?: number; columns?: [number, number]; copy?: 'hidden' | 'veryHidden' } = {},
) {
  const cell = (value, at) => {
    if (typeof value === 'string') return `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
    return `<c r="${at}" s="${value.days ? 1 : 0}"><v>${value.days ?? value}</v></c>`;
  };
  const rows = table.map((row, top) => {
    const cells = row.map((value, column) => cell(value, `${'ABCDEF'[column]}${top + 1}`));
    return `<row r="${top + 1}" hidden="${hidden.row === top + 1}">${cells.join('')}</row>`;
  });
  const main = `xmlns="${schemas}/spreadsheetml/2006/main"`;
  const [min, max] = hidden.columns ?? [];
  const columns = min ? `<cols><col min="${min}" max="${max}" hidden="1"/></cols>` : '';
  const copy = hidden.copy
    ? `<sheet name="Copy" sheetId="2" state="${hidden.copy}" r:id="r3"/>`
    : '';
  const sheet = `<worksheet ${main}>${columns}<sheetData>${rows.join('')}</sheetData></worksheet>`;
  return officeFile('spreadsheetml.sheet', {
    'xl/workbook.xml': `<workbook ${main} xmlns:r="${relations}">
      <sheets><sheet name="${name}" sheetId="1" r:id="r1"/>${copy}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${schemas}/package/2006/relationships">
      <Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="r3" Type="${relations}/worksheet" Target="worksheets/sheet2.xml"/>
      <Relationship Id="r2" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${main}>
      <cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': sheet,
    'xl/worksheets/sheet2.xml': sheet,
  });
}

export function onePagePdf({ drawing = '', filter = '', fields = [], trailer = '' }) {
  const references = fields.map((_, index) => `${index + 5} 0 R`).join(' ');
  return pdfOfObjects(
    [
      `<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [${references}] >> >>`,
      '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] >>',
      `<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Annots [${references}]
        /Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
      `<< /Length ${drawing.length} ${filter} >>\nstream\n${drawing}\nendstream`,
      ...fields.map((field) => `<< /Type /Annot /Subtype /Widget /Rect [9 9 99 29] ${field} >>`),
    ],
    trailer,
  );
}
