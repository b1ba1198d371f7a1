// SLOT notes
export function LatestNoteTile(): null {
  return null;
}
