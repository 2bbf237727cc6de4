import type {SqlValue} from '@platform/DatabaseDriver';

/** Returns one `?` per value, separated by commas. */
export function createPlaceholders(values: readonly SqlValue[]): string {
  return values.map(() => '?').join(', ');
}
