import type {CsvExportRequest} from '@domain/history/csvExport';

import type {AppThunk} from '../createStore';

/** Not an endpoint, which would hold back invalidation for as long as the share sheet is open. */
export function exportHistory(request: CsvExportRequest): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {csvExportService}) => csvExportService.exportHistory(request);
}
