// SLOT backup
export function ImportBackupButton(): null {
  return null;
}
