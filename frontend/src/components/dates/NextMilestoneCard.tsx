// SLOT dates
export function NextMilestoneCard(): null {
  return null;
}
