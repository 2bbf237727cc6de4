import {randomBytes, randomUUID} from 'node:crypto';
import type {SyncRecord} from '../../src/sync/sync.dto';

export function buildAuthKey(): string {
  return randomBytes(32).toString('base64');
}

export function buildCiphertext(byteCount: number): string {
  return randomBytes(byteCount).toString('base64');
}

export function buildRecord(overrides: Partial<SyncRecord> = {}): SyncRecord {
  return {
    id: randomUUID(),
    updatedAt: '2026-12-02T11:00:00.000Z',
    state: 'active',
    ciphertext: buildCiphertext(64),
    ...overrides,
  };
}

export function buildRecords(recordCount: number, byteCount = 64): SyncRecord[] {
  return Array.from({length: recordCount}, () =>
    buildRecord({ciphertext: buildCiphertext(byteCount)}),
  );
}
