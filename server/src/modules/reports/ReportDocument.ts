import { FONT_PATHS, loadFontCodePoints, toPrintableText } from './fonts';
import { type ColorName, COLORS, CONTENT_WIDTH, FOOTER_HEIGHT, PAGE_HEIGHT, PAGE_MARGIN } from './style';

const BODY_FONT_SIZE = 9;

export interface TextOptions {
  x?: number;
  y?: number;
  width?: number;
  size?: number;
  weight?: keyof typeof FONT_PATHS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Keeps line breaks, and continues on the next page. */
  isParagraph?: boolean;
  /** Ends the first line with an ellipsis instead of wrapping. */
  isSingleLine?: boolean;
}

/** A pdfkit document with the report's fonts and a vertical cursor. */
export class ReportDocument {
  y: number = PAGE_MARGIN;

  private constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly codePoints: ReadonlySet<number>,
  ) {}

  /** Loads pdfkit on first use, so that a process that renders no report does not hold it in memory. */
  static async createDocument(info: PDFKit.DocumentInfo): Promise<ReportDocument> {
    const { default: PdfDocument } = await import('pdfkit');
    const pdf = new PdfDocument({
      size: 'A4',
      margins: { top: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: FOOTER_HEIGHT },
      font: FONT_PATHS.regular,
      bufferPages: true,
      lang: 'en',
      displayTitle: true,
      info,
    });
    return new ReportDocument(pdf, await loadFontCodePoints());
  }

  measureHeight(text: string, options: TextOptions): number {
    return this.pdf.heightOfString(...this.prepareText(text, options));
  }

  measureWidth(text: string, options: TextOptions): number {
    return this.pdf.widthOfString(...this.prepareText(text, options));
  }

  /** Returns the y coordinate below the text. The cursor stays where it is. */
  drawText(text: string, options: TextOptions = {}): number {
    const { x = PAGE_MARGIN, y = this.y, color = 'text' } = options;
    const [printableText, textOptions] = this.prepareText(text, options);
    return this.pdf.fillColor(COLORS[color]).text(printableText, x, y, textOptions).y;
  }

  /** Draws one line, in a smaller font where it would not fit `options.width`. */
  drawFittedText(text: string, options: TextOptions & { width: number; size: number }): void {
    const scale = Math.min(1, (options.width - 2) / this.measureWidth(text, options));
    this.drawText(text, { ...options, size: Math.max(7, options.size * scale), isSingleLine: true });
  }

  /** Draws at the cursor and moves it below the text. */
  appendText(text: string, options: TextOptions = {}, gapBelow = 0): void {
    this.y = this.drawText(text, options) + gapBelow;
  }

  drawLine(y: number, { x = PAGE_MARGIN, width = CONTENT_WIDTH, color = 'border' }: TextOptions = {}): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(COLORS[color]);
  }

  addPage(): void {
    this.pdf.addPage();
    this.y = PAGE_MARGIN;
  }

  /** Starts a new page unless `height` fits below the cursor. Returns whether it did. */
  ensureSpace(height: number): boolean {
    const isPageFull = this.y + height > PAGE_HEIGHT - FOOTER_HEIGHT;
    if (isPageFull) this.addPage();
    return isPageFull;
  }

  private prepareText(text: string, options: TextOptions): [string, PDFKit.Mixins.TextOptions] {
    const { size = BODY_FONT_SIZE, weight = 'regular', width = CONTENT_WIDTH, align, isParagraph } = options;
    this.pdf.font(FONT_PATHS[weight]).fontSize(size);
    return [
      toPrintableText(isParagraph ? text : text.replaceAll('\n', ' '), this.codePoints),
      {
        width,
        align,
        lineGap: isParagraph ? 2.5 : 1,
        ...(options.isSingleLine && { height: size * 1.5, ellipsis: true }),
      },
    ];
  }
}
