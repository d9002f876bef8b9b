import { DomainError, ERROR_STATUS_CODES } from '@throughline/domain/errors';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { attempt } from 'es-toolkit';
import { REQUEST_TIMEOUT_MS } from '../config';

/** No answer came from the Throughline server: a network error, a timeout, a proxy error or a captive portal. */
export class ConnectionError extends Error {}

export function createHttpClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

export function hasErrorCode(error: unknown, ...codes: DomainError['code'][]): boolean {
  return error instanceof DomainError && codes.includes(error.code);
}

/** The refusal of a download arrives as bytes, like the file that was requested. */
function readErrorBody(data: unknown): unknown {
  return data instanceof ArrayBuffer ? attempt(() => JSON.parse(new TextDecoder().decode(data)))[1] : data;
}

/** Rejects with a DomainError for the server's refusal, and with a ConnectionError otherwise. */
export async function sendHttpRequest<Body>(
  http: AxiosInstance,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  const response = await http.request<Body>(request).catch((error: unknown) => {
    if (!axios.isAxiosError(error)) throw error;
    const { code, message, ...details } = Object(readErrorBody(error.response?.data));
    if (Object.hasOwn(ERROR_STATUS_CODES, code)) throw new DomainError(code, message, details);
    // A proxy refuses an oversized body without a code; a retry could never succeed.
    if (error.response?.status === 413) throw new DomainError('payload_too_large', error.message);
    throw new ConnectionError(`${request.url}: ${error.message}`);
  });
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ConnectionError(`${request.url}: the response is an HTML page`);
  }
  return response;
}
