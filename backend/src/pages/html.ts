export interface Html {
  markup: string;
}

type Part = Html | Html[] | string | number | undefined;

function markupOf(part: Part = ""): string {
  if (Array.isArray(part)) return part.map(markupOf).join("");
  if (typeof part === "object") return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which everything but other templates stays text. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: strings }, ...parts.map((part) => markupOf(part))) };
}
