import { buffer } from 'node:stream/consumers';
import type { Language } from '@escape-room/contract';
import PDFDocument from 'pdfkit';
import { encode as encodeQrCode } from 'uqr';
import { FONTS, replaceMissingGlyphs } from './fonts';

export interface TicketContent {
  language: Language;
  documentTitle: string;
  productName: string;
  roomName: string;
  date: string;
  figures: { label: string; value: string }[];
  venueName: string;
  venueLines: string[];
  qrPayload: string;
  code: string;
  instructions: string;
}

interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  color: string;
  align?: 'center';
}

interface TextBlock {
  text: string;
  style: TextStyle;
  x: number;
  y: number;
  width: number;
}

interface Layout {
  blocks: TextBlock[];
  dividerY: number;
  qrCodeY: number;
  ticketBottomY: number;
}

const COLORS = {
  page: '#FFFFFF',
  header: '#0C0B0A',
  accent: '#FFAE2B',
  ticket: '#FBF4E6',
  text: '#171412',
  textMuted: '#625A52',
  divider: '#ABA39A',
};

// Lengths are in points. The page has a phone's proportions, so it is legible without zooming.
const PAGE_WIDTH = 360;
const PAGE_MARGIN = 16;
const TICKET_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const PADDING = 24;
const GAP = 12;
const CONTENT_X = PAGE_MARGIN + PADDING;
const CONTENT_WIDTH = TICKET_WIDTH - 2 * PADDING;
const RADIUS = 12;
const HEADER_HEIGHT = 44;
const QR_CODE_SIZE = 216;
const QR_QUIET_ZONE_MODULES = 4;
const MAX_LARGE_ROOM_NAME_LENGTH = 40;
const KEYHOLE_PATH = 'M3.1 10.4a5.5 5.5 0 1 1 4.8 0L10 18H1z';
const KEYHOLE_ADVANCE = 20;

const STYLES = {
  brand: { font: 'title', size: 16, color: COLORS.accent },
  display: { font: 'title', size: 32, color: COLORS.text },
  title: { font: 'title', size: 20, color: COLORS.text },
  body: { font: 'body', size: 15, color: COLORS.text },
  caption: { font: 'body', size: 12, color: COLORS.textMuted },
} satisfies Record<string, TextStyle>;

function applyStyle(pdf: PDFKit.PDFDocument, { font, size }: TextStyle): PDFKit.PDFDocument {
  return pdf.font(font).fontSize(size);
}

/** Stacks the measured blocks. The page grows with them, so long text cannot overlap or overflow. */
function calculateLayout(pdf: PDFKit.PDFDocument, content: TicketContent): Layout {
  const blocks: TextBlock[] = [];

  /** Returns the y coordinate of the block's bottom edge. */
  function addBlock(
    rawText: string,
    style: TextStyle,
    y: number,
    x = CONTENT_X,
    width = CONTENT_WIDTH,
  ): number {
    const text = replaceMissingGlyphs(rawText, FONTS[style.font]);
    blocks.push({ text, style, x, y, width });
    return y + applyStyle(pdf, style).heightOfString(text, { width });
  }

  addBlock(
    content.productName.toUpperCase(),
    STYLES.brand,
    PAGE_MARGIN + GAP,
    CONTENT_X + KEYHOLE_ADVANCE,
  );
  const roomNameStyle =
    content.roomName.length > MAX_LARGE_ROOM_NAME_LENGTH ? STYLES.title : STYLES.display;
  let y = addBlock(content.roomName, roomNameStyle, PAGE_MARGIN + HEADER_HEIGHT + GAP);

  const figuresY = addBlock(content.date, STYLES.body, y) + GAP;
  const columnWidth = CONTENT_WIDTH / content.figures.length;
  for (const [index, { label, value }] of content.figures.entries()) {
    const x = CONTENT_X + index * columnWidth;
    const valueY = addBlock(label, STYLES.caption, figuresY, x, columnWidth);
    y = Math.max(y, addBlock(value, STYLES.display, valueY, x, columnWidth));
  }

  y = addBlock(content.venueName, STYLES.title, y + GAP);
  for (const line of content.venueLines) y = addBlock(line, STYLES.caption, y);

  const dividerY = y + PADDING;
  const qrCodeY = dividerY + PADDING;
  y = addBlock(content.code, { ...STYLES.display, align: 'center' }, qrCodeY + QR_CODE_SIZE + GAP);
  y = addBlock(content.instructions, { ...STYLES.caption, align: 'center' }, y);
  return { blocks, dividerY, qrCodeY, ticketBottomY: y + PADDING };
}

function drawBackground(pdf: PDFKit.PDFDocument, { dividerY, ticketBottomY }: Layout): void {
  const ticketHeight = ticketBottomY - PAGE_MARGIN;
  pdf.save().roundedRect(PAGE_MARGIN, PAGE_MARGIN, TICKET_WIDTH, ticketHeight, RADIUS).clip();
  pdf.rect(PAGE_MARGIN, PAGE_MARGIN, TICKET_WIDTH, ticketHeight).fill(COLORS.ticket);
  pdf.rect(PAGE_MARGIN, PAGE_MARGIN, TICKET_WIDTH, HEADER_HEIGHT).fill(COLORS.header);
  pdf
    .translate(CONTENT_X, PAGE_MARGIN + GAP + 1)
    .path(KEYHOLE_PATH)
    .fill(COLORS.accent);
  pdf.restore();

  for (const x of [PAGE_MARGIN, PAGE_MARGIN + TICKET_WIDTH]) {
    pdf.circle(x, dividerY, RADIUS).fill(COLORS.page);
  }
  pdf.moveTo(CONTENT_X, dividerY).lineTo(CONTENT_X + CONTENT_WIDTH, dividerY);
  pdf.dash(4, {}).stroke(COLORS.divider);
}

function drawQrCode(pdf: PDFKit.PDFDocument, qrPayload: string, y: number): void {
  const { data: rows, size } = encodeQrCode(qrPayload, { ecc: 'M', border: QR_QUIET_ZONE_MODULES });
  const x = (PAGE_WIDTH - QR_CODE_SIZE) / 2;
  pdf.roundedRect(x, y, QR_CODE_SIZE, QR_CODE_SIZE, RADIUS).fill('white');
  pdf
    .save()
    .translate(x, y)
    .scale(QR_CODE_SIZE / size);
  for (const [rowIndex, row] of rows.entries()) {
    for (const [columnIndex, isDark] of row.entries()) {
      if (isDark) pdf.rect(columnIndex, rowIndex, 1, 1);
    }
  }
  // One fill for all modules leaves no anti-aliased seams between them.
  pdf.fill('black').restore();
}

export function renderTicketPdf(content: TicketContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    lang: content.language,
    displayTitle: true,
    info: { Title: content.documentTitle },
  });
  for (const [name, font] of Object.entries(FONTS)) {
    // @ts-expect-error PDFKit accepts a parsed font, which @types/pdfkit does not declare.
    pdf.registerFont(name, font);
  }

  const layout = calculateLayout(pdf, content);
  pdf.addPage({ size: [PAGE_WIDTH, layout.ticketBottomY + PAGE_MARGIN], margin: 0 });
  drawBackground(pdf, layout);
  drawQrCode(pdf, content.qrPayload, layout.qrCodeY);
  for (const { text, style, x, y, width } of layout.blocks) {
    applyStyle(pdf, style).fillColor(style.color).text(text, x, y, { width, align: style.align });
  }
  pdf.end();
  return buffer(pdf);
}
