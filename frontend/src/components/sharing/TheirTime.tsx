// SLOT sharing
export function TheirTime(): null {
  return null;
}
