// SLOT lead
export function SyncBanner(): null {
  return null;
}
