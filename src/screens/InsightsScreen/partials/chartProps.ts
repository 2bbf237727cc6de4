import type {Insights} from '@domain/insights/insights';

export interface ChartProps {
  insights: Insights;
  /** The point, bucket or slice whose values are shown. */
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}
