export function BackupNotices() {
  return null;
}
