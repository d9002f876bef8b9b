import { DomainError } from '@throughline/domain/errors';
import type { ImportOptions, ImportResult } from '@throughline/domain/imports';
import { MAX_UPLOAD_BYTES } from '@throughline/domain/limits';
import { assertFullPlan } from '@throughline/domain/permissions';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { TRANSFER_TIMEOUT_MS } from '../../config';
import { useAdapters, useOrganisation, useSession } from '../../hooks/useSession';
import type { LocalFile } from '../../sync/commands';
import { getErrorMessage } from '../../utils/errorMessages';
import { hideToast } from '../../utils/toast';

/** Android's file providers report a CSV file under any of the types after the first. */
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export type ImportAnswers = Omit<ImportOptions, 'dry_run'>;

export interface ImportPreview {
  file: LocalFile;
  answers: ImportAnswers;
  result: ImportResult;
}

type ImportState =
  | { step: 'select'; errorMessage?: string }
  | ({ step: 'preview' } & ImportPreview)
  | { step: 'done'; result: ImportResult };

export interface ImportFlow {
  state: ImportState;
  isUploading: boolean;
  selectFile(): Promise<void>;
  /** Checks the file again with further answers. */
  updateAnswers(answers: ImportAnswers): Promise<void>;
  confirmImport(): Promise<void>;
}

/** Imports tasks into the initiative `initiativeId`, or initiatives without it. */
export function useImport(initiativeId: string | undefined): ImportFlow {
  const session = useSession();
  const { fileStore } = useAdapters();
  const { plan } = useOrganisation();
  const [state, setState] = useState<ImportState>({ step: 'select' });
  const [isUploading, setIsUploading] = useState(false);

  async function uploadFile(file: LocalFile, options: ImportOptions): Promise<ImportResult> {
    const { column_mapping: columnMapping = {}, ...params } = options;
    const data = new FormData();
    data.append('column_mapping', JSON.stringify(columnMapping));
    data.append('file', await fileStore.createUploadPart(file));
    hideToast();
    setIsUploading(true);
    return session
      .sendOnlineWrite<ImportResult>({
        method: 'POST',
        url: initiativeId ? '/imports/tasks' : '/imports/initiatives',
        params: { ...params, initiative_id: initiativeId },
        data,
        timeout: TRANSFER_TIMEOUT_MS,
      })
      .finally(() => setIsUploading(false));
  }

  async function loadPreview(file: LocalFile, answers: ImportAnswers): Promise<void> {
    const result = await uploadFile(file, { ...answers, dry_run: true });
    const errorMessage = result.errors.find(({ code }) => code === 'invalid_file')?.message;
    setState(errorMessage ? { step: 'select', errorMessage } : { step: 'preview', file, answers, result });
  }

  function rejectFile(error: unknown): void {
    const fileMessage = error instanceof DomainError && error.details.field_errors?.file;
    setState({ step: 'select', errorMessage: fileMessage || getErrorMessage(error) });
  }

  async function selectFile(): Promise<void> {
    assertFullPlan(plan);
    const asset = (await getDocumentAsync({ type: MIME_TYPES, base64: false })).assets?.[0];
    if (!asset) return;
    const { uri, name, size = 0, mimeType } = asset;
    if (size > MAX_UPLOAD_BYTES) {
      return rejectFile(
        new DomainError('payload_too_large', `file size ${size} is over ${MAX_UPLOAD_BYTES}`),
      );
    }
    await loadPreview({ uri, name, type: mimeType || 'application/octet-stream' }, {}).catch(rejectFile);
  }

  async function updateAnswers(answers: ImportAnswers): Promise<void> {
    if (state.step !== 'preview' || isUploading) return;
    // Another encoding gives other column names, so they are matched again.
    const columnMapping = answers.encoding ? {} : state.answers.column_mapping;
    await loadPreview(state.file, { ...state.answers, column_mapping: columnMapping, ...answers });
  }

  async function confirmImport(): Promise<void> {
    if (state.step !== 'preview') return;
    const result = await uploadFile(state.file, state.answers);
    // A custom field can change between the preview and the import.
    setState(result.error_count > 0 ? { ...state, result } : { step: 'done', result });
  }

  return { state, isUploading, selectFile, updateAnswers, confirmImport };
}
