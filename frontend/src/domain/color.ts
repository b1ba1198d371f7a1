// Colours are `#RRGGBB` or `#RRGGBBAA`.

export function withAlpha(color: string, alpha: number): string {
  return color.slice(0, 7) + hexByte(alpha * 255);
}

export function opacityOf(color: string): number {
  return parseInt(color.slice(7) || "FF", 16) / 255;
}

/** `amount` is how much of the second colour to take, from 0 to 1. */
export function mixed(from: string, to: string, amount: number): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  const bytes = [1, 3, 5].map((at) => channel(from, at) * (1 - amount) + channel(to, at) * amount);
  return `#${bytes.map(hexByte).join("")}`;
}

function hexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0").toUpperCase();
}
