import { formatDate } from '@throughline/domain/format';
import { HEALTH_LABELS, INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { range, sum } from 'es-toolkit';
import type { ReportDocument } from './ReportDocument';
import type { ReportData } from './repository';
import { COLORS, CONTENT_WIDTH, GAP, HEALTH_COLORS, PAGE_HEIGHT, PAGE_MARGIN } from './style';

type HealthState = keyof typeof HEALTH_COLORS;

export const HEALTH_BADGE_WIDTH = 52;
const HEALTH_STATE_LABELS = { ...HEALTH_LABELS, closed: INITIATIVE_STATUS_LABELS.closed };
const FIGURE_PANEL_HEIGHT = 62;
const RIGHT_EDGE = PAGE_MARGIN + CONTENT_WIDTH;

export interface Box {
  x: number;
  y: number;
  width: number;
}

export interface Figure {
  label: string;
  value: string;
  detail: string;
}

function drawLogo({ pdf, y }: ReportDocument, size: number): void {
  pdf
    .save()
    .translate(PAGE_MARGIN, y)
    .scale(size / 96);
  pdf.path('M14 18h41a15 15 0 0 1 0 30H41a15 15 0 0 0 0 30h41').lineWidth(9).stroke(COLORS.text);
  pdf.circle(14, 18, 13).fill(COLORS.text);
  pdf.circle(82, 78, 13).fill(COLORS.accent).restore();
}

export function drawReportHeader(document: ReportDocument, { organisation, currentDate }: ReportData): void {
  const y = document.y + 3;
  drawLogo(document, 18);
  document.drawText(formatDate(currentDate), { y, size: 10, color: 'textMuted', align: 'right' });
  const nameBox = { x: PAGE_MARGIN + 26, y, width: CONTENT_WIDTH - 120 };
  document.appendText(organisation.name, { ...nameBox, size: 10, weight: 'semibold' }, GAP);
  document.drawLine(document.y, { color: 'text' });
  document.y += 20;
}

export function drawPageFooters(document: ReportDocument, text: string): void {
  const pageCount = document.pdf.bufferedPageRange().count;
  const style = { y: PAGE_HEIGHT - 40, size: 7.5, color: 'textMuted', isSingleLine: true } as const;
  for (const pageIndex of range(pageCount)) {
    document.pdf.switchToPage(pageIndex);
    document.drawLine(style.y - 8);
    document.drawText(text, { ...style, width: CONTENT_WIDTH - 80 });
    document.drawText(`Page ${pageIndex + 1} of ${pageCount}`, { ...style, align: 'right' });
  }
}

export function drawHealthBadge(document: ReportDocument, state: HealthState, x: number, y: number): void {
  document.pdf.roundedRect(x, y, HEALTH_BADGE_WIDTH, 15, 3).fill(COLORS[HEALTH_COLORS[state]]);
  const style = { size: 8, weight: 'semibold', color: 'white', align: 'center' } as const;
  document.drawText(HEALTH_STATE_LABELS[state], { ...style, x, y: y + 2.6, width: HEALTH_BADGE_WIDTH });
}

export function drawTitle(
  document: ReportDocument,
  {
    category,
    title,
    subtitle,
    health,
  }: Record<'category' | 'title' | 'subtitle', string> & { health?: HealthState | null },
): void {
  document.appendText(category, { weight: 'semibold', color: 'primary' }, 2);
  if (health) drawHealthBadge(document, health, RIGHT_EDGE - HEALTH_BADGE_WIDTH, document.y + 6);
  const width = CONTENT_WIDTH - HEALTH_BADGE_WIDTH - GAP;
  document.appendText(title, { size: title.length > 60 ? 16 : 22, weight: 'bold', width }, 3);
  document.appendText(subtitle, { color: 'textMuted' }, GAP);
}

/** `contentHeight` keeps the heading on the same page as the start of its content. */
export function drawHeading(document: ReportDocument, title: string, detail = '', contentHeight = 70): void {
  document.y += 18;
  document.ensureSpace(20 + contentHeight);
  document.drawText(detail, { y: document.y + 2.5, size: 8.5, color: 'textMuted', align: 'right' });
  document.appendText(title, { size: 11.5, weight: 'semibold' }, 5);
}

export function drawFigures(document: ReportDocument, figures: readonly Figure[]): void {
  document.ensureSpace(FIGURE_PANEL_HEIGHT);
  const { y } = document;
  const columnWidth = (CONTENT_WIDTH - GAP) / figures.length;
  document.pdf.roundedRect(PAGE_MARGIN, y, CONTENT_WIDTH, FIGURE_PANEL_HEIGHT, 5).fill(COLORS.panel);
  figures.forEach(({ label, value, detail }, index) => {
    const box = { x: PAGE_MARGIN + GAP + index * columnWidth, width: columnWidth - GAP };
    document.drawFittedText(label, { ...box, y: y + 9, size: 8, color: 'textMuted' });
    document.drawFittedText(value, { ...box, y: y + 21, size: 16, weight: 'bold' });
    document.drawFittedText(detail, { ...box, y: y + 43, size: 8, color: 'textMuted' });
  });
  document.y += FIGURE_PANEL_HEIGHT;
}

export function drawProgressBar(document: ReportDocument, percent: number, { x, y, width }: Box): void {
  const barWidth = width - 30;
  document.pdf.rect(x, y + 3.5, barWidth, 4).fill(COLORS.border);
  if (percent > 0) document.pdf.rect(x, y + 3.5, (barWidth * percent) / 100, 4).fill(COLORS.primary);
  document.drawText(`${percent}%`, { x, y, width, align: 'right' });
}

/** Draws a stacked bar with its legend. */
export function drawHealthDistribution(document: ReportDocument, counts: Record<HealthState, number>): void {
  const totalCount = sum(Object.values(counts));
  const y = document.y + 16;
  let [barX, legendX] = [PAGE_MARGIN, PAGE_MARGIN];
  for (const state of (['red', 'amber', 'green', 'closed'] as const).filter((each) => counts[each] > 0)) {
    const color = COLORS[HEALTH_COLORS[state]];
    const width = ((CONTENT_WIDTH + 2) * counts[state]) / totalCount;
    const label = `${counts[state]} ${HEALTH_STATE_LABELS[state].toLowerCase()}`;
    document.pdf.rect(barX, y, Math.max(1, width - 2), 8).fill(color);
    document.pdf.circle(legendX + 3.5, y + 20.5, 3.5).fill(color);
    document.drawText(label, { x: legendX + 11, y: y + 15, width: 100 });
    barX += width;
    legendX += document.measureWidth(label, {}) + 28;
  }
  document.y = y + 26;
}
