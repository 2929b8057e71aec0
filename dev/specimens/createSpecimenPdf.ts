import { degrees, PageSizes, PDFDocument, PDFHexString, rgb, StandardFonts } from 'pdf-lib';

const NAVY = rgb(0.15, 0.25, 0.41);
const GREY = rgb(0.36, 0.42, 0.51);
const LIGHT_GREY = rgb(0.9, 0.92, 0.95);

/** The text is limited to the Windows-1252 characters of the standard PDF fonts. */
export interface SpecimenPage {
  heading: string;
  /** Values by label. */
  rows: Record<string, string>;
}

export async function createSpecimenPdf(pages: SpecimenPage[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  for (const { heading, rows } of pages) {
    const page = pdf.addPage(PageSizes.A4);
    const { width, height } = page.getSize();
    page.drawText('SPECIMEN', { x: 110, y: 70, size: 84, font: boldFont, color: LIGHT_GREY, rotate: degrees(20) });
    page.drawRectangle({ x: 0, y: height - 120, width, height: 120, color: NAVY });
    page.drawText(heading, { x: 48, y: height - 74, size: 32, font: boldFont, color: rgb(1, 1, 1) });
    for (const [index, [label, value]] of Object.entries(rows).entries()) {
      const y = height - 175 - 78 * index;
      page.drawText(label, { x: 48, y, size: 15, font: regularFont, color: GREY });
      page.drawText(value, { x: 48, y: y - 28, size: 22, font: boldFont, color: NAVY });
      page.drawLine({ start: { x: 48, y: y - 46 }, end: { x: width - 48, y: y - 46 }, color: LIGHT_GREY });
    }
  }
  return Buffer.from(await pdf.save());
}

/** Returns a PDF whose encryption dictionary rejects the empty password, so a reader has to ask for one. */
export async function createPasswordProtectedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.register(
    pdf.context.obj({ Filter: 'Standard', V: 2, R: 3, Length: 128, P: -4, O: passwordHash, U: passwordHash }),
  );
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
