import type {ValueTransformer} from 'typeorm';

/** Maps a `bigint` column, which the driver returns as a string, to a JavaScript bigint. */
export const bigintTransformer: ValueTransformer = {
  from: (value: string) => BigInt(value),
  to: (value?: bigint) => value?.toString(),
};
