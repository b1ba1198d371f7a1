// SLOT lead
export function SyncHint(): null {
  return null;
}
