// SLOT sharing
export function ShareTile(): null {
  return null;
}
