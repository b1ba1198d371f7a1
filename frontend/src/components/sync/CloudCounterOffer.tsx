// SLOT lead
export function CloudCounterOffer(): null {
  return null;
}
