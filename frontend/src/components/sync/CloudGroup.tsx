// SLOT lead
export function CloudGroup(): null {
  return null;
}
