export const MAX_PAGE_RECORD_COUNT = 500;
/** A batch must fit the page that echoes it. */
export const MAX_BATCH_RECORD_COUNT = MAX_PAGE_RECORD_COUNT;
export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;
export const MAX_CIPHERTEXT_BYTES = 64 * 1024;
