// SLOT dates
export function RemindersGroup(): null {
  return null;
}
