export const APP_SCHEME = 'throughline';
export const REQUEST_TIMEOUT_MS = 15_000;
/** Uploads and downloads of up to 5 MB on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;
export const POLL_INTERVAL_MS = 15_000;
export const TOKEN_REFRESH_MARGIN_MS = 60_000;
export const MAX_RETRY_DELAY_MS = 30_000;
/** Android's async-storage holds 6 MB in total; the remainder is left to the write queue. */
export const MAX_CACHE_BYTES = 4_000_000;
export const MAX_CACHED_QUERY_COUNT = 300;
