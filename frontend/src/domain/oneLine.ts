/** Pasted text may bring line breaks and stray spaces. */
export function oneLine(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
