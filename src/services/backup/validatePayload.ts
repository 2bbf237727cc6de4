import type {BackupContents} from '@domain/backup/backup';
import {PayloadParser, type RawPayload} from '@domain/backup/PayloadParser';
import {createStepListener, type ProgressListener} from '@domain/backup/progress';

import {processInBatches} from './processInBatches';

export async function validatePayload(
  payload: RawPayload,
  onProgress: ProgressListener,
): Promise<BackupContents> {
  const parser = new PayloadParser();
  payload.containers.forEach(row => parser.addContainer(row));
  payload.denominations.forEach(row => parser.addDenomination(row));
  await processInBatches(
    payload.lines,
    rows => rows.forEach(row => parser.addLine(row)),
    createStepListener(onProgress, 0, 0.5),
  );
  await processInBatches(
    payload.transactions,
    rows => rows.forEach(row => parser.addTransaction(row)),
    createStepListener(onProgress, 0.5, 1),
  );
  return {exportedAt: payload.exportedAt, ...parser.getRecords()};
}
