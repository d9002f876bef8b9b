import type { FieldValues } from '@throughline/domain/entities';
import { TRANSFER_TIMEOUT_MS } from '../config';
import { toQueryParams } from '../sync/queries';
import { useAdapters, useSession } from './useSession';

/** Returns a function that downloads an export or report route and opens the share sheet with the file. */
export function useShareFile(): (path: string, params?: FieldValues) => Promise<void> {
  const { api } = useSession();
  const { fileSharing } = useAdapters();
  return async (url, params = {}) => {
    const { data, headers } = await api.sendRequest<ArrayBuffer>({
      url,
      params: toQueryParams(params),
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    const name = String(headers['content-disposition']).replace(/.*filename="(.*?)".*/, '$1');
    await fileSharing.shareFile({
      name,
      mimeType: String(headers['content-type']).replace(/;.*/, ''),
      content: data,
    });
  };
}
