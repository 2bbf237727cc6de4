import type {Services} from '../createServices';

export async function eraseDevice({
  storageService,
  syncService,
  syncSetupService,
}: Services): Promise<void> {
  // A setup that completed later would sync the records back to a device without a lock.
  syncSetupService.cancelSetup();
  // Stops any running sync. It rejects when the database or the credentials are unreadable, and
  // erasing deletes both.
  await syncService.disconnect().catch(() => undefined);
  await storageService.eraseRecords();
}
