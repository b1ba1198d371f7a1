// SLOT widgets
export function PhotoDarkroom(): null {
  return null;
}
