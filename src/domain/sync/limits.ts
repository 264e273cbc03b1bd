/** UTF-8 size of one record's JSON. A session that links 5,000 photos takes about 200 KB. */
export const MAX_RECORD_BYTES = 256 * 1024;

/** Records and tombstones in one push or one pulled page. */
export const MAX_BATCH_COUNT = 200;

/** UTF-8 size of the payloads in one push or one pulled page. */
export const MAX_BATCH_BYTES = 1024 * 1024;

/** Records and tombstones of one user. */
export const MAX_DOCUMENT_COUNT = 200_000;

/** Leaves room below the maximum of `Date` for later edits, which add 1 ms each. */
export const MAX_UPDATED_AT = Date.UTC(9999, 0);

/** Time allowed for deleting `MAX_DOCUMENT_COUNT` documents. */
export const DELETE_TIMEOUT_S = 540;

/** Pulled versions that a device validates within one frame. */
export const DECODE_CHUNK_SIZE = 40;
