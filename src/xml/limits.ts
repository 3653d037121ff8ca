export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Measured on the bytes that Save would write. */
export const MAX_DOCUMENT_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_NESTING_DEPTH = 10_000;
export const MAX_ENTITY_EXPANSION_LENGTH = 50 * BYTES_PER_MEGABYTE;
