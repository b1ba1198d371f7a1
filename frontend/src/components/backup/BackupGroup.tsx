// SLOT backup
export function BackupGroup(): null {
  return null;
}
