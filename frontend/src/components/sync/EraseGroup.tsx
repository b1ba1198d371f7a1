// SLOT lead
export function EraseGroup(): null {
  return null;
}
