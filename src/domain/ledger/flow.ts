/** Neither amount is negative. */
export interface Flow {
  inflowMinor: number;
  outflowMinor: number;
}
