// SLOT notes
export function TugOverlay(): null {
  return null;
}
