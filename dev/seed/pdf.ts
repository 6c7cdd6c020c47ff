const linesPerPage = 44;

/** The characters that the standard PDF fonts place differently from Latin-1. */
const winAnsi: Record<string, string> = { '€': '\x80', '’': '\x92', '–': '\x96', '—': '\x97' };

function drawLines(lines: string[]): string {
  const shown = lines.map((line) => {
    const escaped = line.replace(/[\\()€’–—]/g, (mark) => winAnsi[mark] ?? `\\${mark}`);
    return `(${escaped}) '`;
  });
  const drawing = `BT /F1 12 Tf 16 TL 56 790 Td\n${shown.join('\n')}\nET`;
  return `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`;
}

/** A PDF of these objects, numbered from 1. The first is the catalog. */
export function pdfOfObjects(objects: string[], trailer = ''): Buffer {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + end, 'latin1');
}

/** A PDF with these lines of Western European text, each up to about 80 characters. */
export function makePdf(lines: string[]): Buffer {
  const pages = Array.from({ length: Math.ceil(lines.length / linesPerPage) || 1 }, (_, page) => ({
    number: 4 + 2 * page,
    content: drawLines(lines.slice(page * linesPerPage, (page + 1) * linesPerPage)),
  }));
  const kids = pages.map(({ number }) => `${number} 0 R`).join(' ');
  return pdfOfObjects([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 595 842] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap(({ number, content }) => [
      `<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 3 0 R >> >> /Contents ${number + 1} 0 R >>`,
      content,
    ]),
  ]);
}
