export const SYNC_CODE_LENGTH = 16;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SYNC_CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${SYNC_CODE_LENGTH}}$`);
// Keyboards and note apps replace hyphens with typographic dashes.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/** One character per byte. 256 is a multiple of the alphabet's size, so none is more likely. */
export function createSyncCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, byte =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}

/** Returns the canonical form of a typed code, or null when `text` is not a sync code. */
export function parseSyncCode(text: string): string | null {
  const syncCode = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SYNC_CODE_PATTERN.test(syncCode) ? syncCode : null;
}

/** For example "7KQ4-M2XD-9HTB-3WRA". */
export function formatSyncCode(syncCode: string): string {
  return syncCode.replace(/.{4}(?=.)/g, '$&-');
}
