import { calculateChartGeometry, listValueTicks } from '@throughline/domain/charts';
import { formatDate } from '@throughline/domain/format';
import {
  describeAttainment,
  formatIndicatorTicks,
  formatIndicatorValue,
} from '@throughline/domain/indicatorFormat';
import { chunk, clamp } from 'es-toolkit';
import { type Box, drawHeading } from './blocks';
import type { ReportDocument } from './ReportDocument';
import type { InitiativeDetails } from './repository';
import { COLORS, CONTENT_WIDTH, GAP, PAGE_MARGIN } from './style';

type ChartedIndicator = InitiativeDetails['indicators'][number];

const CARD_PADDING = 10;
const VALUE_HEIGHT = 42;
const PLOT_HEIGHT = 62;
const DATE_AXIS_HEIGHT = 12;
const NAME_STYLE = { weight: 'semibold' } as const;
const AXIS_STYLE = { size: 6.5, color: 'textMuted', isSingleLine: true } as const;
/** The geometry spaces its ticks for the app's 12-pixel labels, and these are about half that size. */
const GEOMETRY_SCALE = 0.5;

function drawChart(document: ReportDocument, { points, target, unit }: ChartedIndicator, box: Box): void {
  const { pdf } = document;
  const input = { points, target, height: PLOT_HEIGHT / GEOMETRY_SCALE };
  const tickLabels = formatIndicatorTicks(listValueTicks(input), unit);
  const labelWidth = Math.max(...tickLabels.map((label) => document.measureWidth(label, AXIS_STYLE))) + 2;
  const plot = { x: box.x + labelWidth + 4, width: box.width - labelWidth - 6 };
  const geometry = calculateChartGeometry({ ...input, width: plot.width / GEOMETRY_SCALE });

  geometry.valueTicks.forEach((tick, index) => {
    const y = box.y + tick.y * GEOMETRY_SCALE;
    document.drawLine(y, plot);
    document.drawText(tickLabels[index] ?? '', {
      ...AXIS_STYLE,
      x: box.x,
      y: y - 4,
      width: labelWidth,
      align: 'right',
    });
  });
  for (const tick of geometry.dateTicks) {
    const label = formatDate(tick.date, tick.format);
    const width = document.measureWidth(label, AXIS_STYLE) + 2;
    const x = clamp(plot.x + tick.x * GEOMETRY_SCALE - width / 2, box.x, box.x + box.width + 6 - width);
    document.drawText(label, { ...AXIS_STYLE, x, y: box.y + PLOT_HEIGHT + 4, width, align: 'center' });
  }

  pdf.save().translate(plot.x, box.y).scale(GEOMETRY_SCALE);
  if (geometry.linePath) {
    pdf.path(geometry.areaPath).fillOpacity(0.14).fill(COLORS.accent).fillOpacity(1);
    pdf.path(geometry.linePath).lineWidth(3).lineJoin('round').stroke(COLORS.primary);
  }
  for (const { x, y } of geometry.points.slice(-1)) pdf.circle(x, y, 5).fill(COLORS.primary);
  pdf.path(`M0,${geometry.targetY}H${plot.width / GEOMETRY_SCALE}`);
  pdf.lineWidth(1.5).dash(5, { space: 4 }).stroke(COLORS.text).restore();
}

function drawIndicatorValue(
  document: ReportDocument,
  indicator: ChartedIndicator,
  { initiative }: InitiativeDetails,
  box: Box,
): void {
  const { latest_value: latestValue, target, unit, kind } = indicator;
  const { label, color } = describeAttainment(indicator, initiative);
  const labelStyle = { size: 8, weight: 'semibold', color, align: 'right' } as const;
  const valueWidth = box.width - document.measureWidth(label, labelStyle) - 4;
  const targetText = `${indicator.higher_is_better ? 'at least' : 'at most'} ${formatIndicatorValue(target, unit)}`;
  document.drawFittedText(formatIndicatorValue(latestValue, unit), {
    ...box,
    width: valueWidth,
    size: 14,
    weight: 'bold',
  });
  document.drawText(label, { ...box, ...labelStyle, y: box.y + 5.5 });
  document.drawFittedText(`${kind} · Target ${targetText}`, {
    ...box,
    y: box.y + 19,
    size: 7.5,
    color: 'textMuted',
  });
}

export function drawIndicatorCharts(document: ReportDocument, details: InitiativeDetails): void {
  const { indicators } = details;
  const columnCount = indicators.length === 3 || indicators.length > 4 ? 3 : 2;
  const cardWidth = (CONTENT_WIDTH + GAP) / Math.min(columnCount, indicators.length) - GAP;
  const width = cardWidth - 2 * CARD_PADDING;
  chunk(indicators, columnCount).forEach((rowIndicators, rowIndex) => {
    const nameHeight = Math.max(
      ...rowIndicators.map(({ name }) => document.measureHeight(name, { ...NAME_STYLE, width })),
    );
    const cardHeight = nameHeight + VALUE_HEIGHT + PLOT_HEIGHT + DATE_AXIS_HEIGHT + 2 * CARD_PADDING;
    if (rowIndex === 0) drawHeading(document, 'Indicators', 'The dashed line is the target', cardHeight);
    else document.y += GAP;
    document.ensureSpace(cardHeight);

    rowIndicators.forEach((indicator, columnIndex) => {
      const cardX = PAGE_MARGIN + columnIndex * (cardWidth + GAP);
      const box = { x: cardX + CARD_PADDING, y: document.y + CARD_PADDING, width };
      document.pdf
        .roundedRect(cardX, document.y, cardWidth, cardHeight, 5)
        .lineWidth(0.75)
        .stroke(COLORS.border);
      document.drawText(indicator.name, { ...box, ...NAME_STYLE });
      drawIndicatorValue(document, indicator, details, { ...box, y: box.y + nameHeight + 2 });
      if (indicator.points.length > 0)
        drawChart(document, indicator, { ...box, y: box.y + nameHeight + VALUE_HEIGHT });
    });
    document.y += cardHeight;
  });
}
