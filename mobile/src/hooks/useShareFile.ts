import type { FieldValues } from '@throughline/domain/entities';
import { getDecimalSeparator } from '@throughline/domain/format';
import { isNotNil, pickBy } from 'es-toolkit';
import { TRANSFER_TIMEOUT_MS } from '../config';
import { toQueryParams } from '../sync/queries';
import { hideToast, showToast } from '../utils/toast';
import { useAdapters, useSession } from './useSession';

/** Returns a function that downloads an export or report route and opens the share sheet with the file. */
export function useShareFile(): (path: string, params?: FieldValues) => Promise<void> {
  const { api } = useSession();
  const { fileSharing } = useAdapters();
  return async (url, params = {}) => {
    const isCsv = url.endsWith('.csv');
    // Excel reads a CSV file by the conventions of the user's region.
    const formatParams = isCsv ? { decimal_separator: getDecimalSeparator() } : {};
    showToast(isCsv ? 'Preparing the export…' : 'Preparing the report…', { tone: 'progress' });
    const { data, headers } = await api
      .sendRequest<ArrayBuffer>({
        url,
        params: toQueryParams({ ...formatParams, ...pickBy(params, isNotNil) }),
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      })
      .finally(hideToast);
    await fileSharing.shareFile({
      name: String(headers['content-disposition']).replace(/.*filename="(.*?)".*/, '$1'),
      mimeType: String(headers['content-type']).replace(/;.*/, ''),
      content: data,
    });
  };
}
