import type {FileDestination} from '../fileDestination';
import type {FaceValue} from '../ledger/denomination';
import type {TransactionType} from '../ledger/transaction';
import type {HistoryFilter} from './history';

export const CSV_COLUMNS = [
  'date',
  'time',
  'type',
  'source',
  'target',
  'amount',
  'net',
  'currency',
  'note',
  'lines',
  'returnedLines',
  'undoneAt',
] as const;

export type CsvRow = Record<(typeof CSV_COLUMNS)[number], string>;

/** The text of the file in the user's language. */
interface CsvLabels {
  header: CsvRow;
  types: Record<TransactionType, string>;
  deletedContainer: string;
  describeDenomination(faceValue: FaceValue): string;
}

export interface CsvExportRequest {
  filter: HistoryFilter;
  /** Decides the delimiter and the decimal separator. */
  locale: string;
  labels: CsvLabels;
  destination: FileDestination;
  signal: AbortSignal;
  onProgress(exportedCount: number): void;
  /** Awaited before the system's share sheet or save dialog opens. */
  onFileCreated(): Promise<void>;
}
