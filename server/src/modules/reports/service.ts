import { Readable } from 'node:stream';
import { formatDate, joinDetails } from '@throughline/domain/format';
import { HEALTH_LABELS, INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { type PortfolioFilters, sortInitiatives } from '@throughline/domain/portfolio';
import { FileResponse } from '../../http/routes';
import { findRecords, getRecord } from '../../resources/repository';
import type { MemberContext } from '../../services';
import { createFileName } from '../exports/fileName';
import { loadPortfolio } from '../exports/portfolio';
import { drawPageFooters, drawReportHeader } from './blocks';
import { drawInitiativePage } from './initiativePage';
import { drawDecisionPages, drawPortfolioPages } from './overviewPages';
import { ReportDocument } from './ReportDocument';
import { loadReportData, type ReportData } from './repository';

/** Rendering starts when the response is read, so it holds no database connection. */
function createReport(
  data: ReportData,
  subject: string,
  drawPages: (document: ReportDocument) => Promise<void>,
): FileResponse {
  const { organisation, currentDate } = data;
  async function* generatePdf(): AsyncGenerator<Buffer | string> {
    const document = await ReportDocument.createDocument({
      Title: `Steering report: ${subject}`,
      Author: organisation.name,
      Creator: 'Throughline',
    });
    drawReportHeader(document, data);
    await drawPages(document);
    drawPageFooters(
      document,
      `Steering report · ${formatDate(currentDate)} · ${organisation.name} · ${subject}`,
    );
    document.pdf.end();
    yield* document.pdf;
  }
  return new FileResponse(
    Readable.from(generatePdf(), { objectMode: false }),
    'application/pdf',
    createFileName(`steering report ${subject} ${currentDate}`, 'pdf'),
  );
}

export async function createPortfolioReport(
  context: MemberContext,
  filters: PortfolioFilters,
): Promise<FileResponse> {
  const { initiatives, customFields } = await loadPortfolio(context, filters);
  const data = await loadReportData(context, initiatives);
  const filterText = joinDetails([
    filters.org_unit_id && `Org unit: ${data.units.get(filters.org_unit_id)?.name}`,
    filters.status && `Status: ${INITIATIVE_STATUS_LABELS[filters.status]}`,
    filters.owner_id && `Owner: ${data.members.get(filters.owner_id)?.display_name}`,
    filters.health && `Health: ${HEALTH_LABELS[filters.health]}`,
    ...customFields.map(({ id, label }) => (filters.custom?.[id] ? `${label}: ${filters.custom[id]}` : null)),
  ]);
  return createReport(data, 'Portfolio', (document) => drawPortfolioPages(document, data, filterText));
}

export async function createDecisionReport(context: MemberContext, id: string): Promise<FileResponse> {
  const decision = await getRecord(context, 'decision', id);
  const initiatives = await findRecords(context, 'initiative', { id: decision.initiative_ids });
  const data = await loadReportData(context, sortInitiatives(initiatives));
  return createReport(data, decision.title, (document) => drawDecisionPages(document, data, decision));
}

export async function createInitiativeReport(context: MemberContext, id: string): Promise<FileResponse> {
  const initiative = await getRecord(context, 'initiative', id);
  const data = await loadReportData(context, [initiative]);
  return createReport(data, initiative.name, async (document) => {
    for (const details of data.details)
      await drawInitiativePage(document, { ...data, ...details }, 'Steering report · Initiative');
  });
}
