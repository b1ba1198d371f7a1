/** The line under a label, which may already say "since". */
export function sinceLine(label: string, start: string): string {
  return /^since\b/i.test(label) ? start : `Since ${start}`;
}
