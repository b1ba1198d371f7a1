// SLOT notes
export function TugButton(): null {
  return null;
}
