// SLOT dates
export function CountingGroup(): null {
  return null;
}
