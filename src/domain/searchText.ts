const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** The form in which searches compare text: lower case, without accents, single-spaced. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
