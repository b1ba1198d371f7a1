import type { Phone } from "./phone";

/** All that the app and its widgets show, or say to a screen reader. */
export function textsOn({ page }: Phone): Promise<string[]> {
  return page.evaluate(() => {
    // The pretend system around the widgets is no part of the app.
    const shown = [...document.body.querySelectorAll("*")].filter(
      (element) =>
        element.checkVisibility() &&
        (!element.closest(".screen") || element.closest("[data-testid^=widget-]")),
    );
    return shown.flatMap((element) => [
      ...["aria-label", "placeholder", "alt"].flatMap((name) => element.getAttribute(name) ?? []),
      ...[...element.childNodes].flatMap((node) => (node instanceof Text ? node.data : [])),
    ]);
  });
}

/** Texts that are cut short, run off the screen's side, or break inside a word. */
export function misfitsOn({ page }: Phone): Promise<string[]> {
  return page.evaluate(() => {
    const misfits: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode as Text;
      const element = text.parentElement!;
      // Widgets and cards are pictures, and `legibility.test.ts` holds their text.
      if (!element.checkVisibility() || element.closest("[aria-hidden=true], [role=img]")) continue;

      let scrollsSideways = false;
      for (let each: Element | null = element; each; each = each.parentElement)
        scrollsSideways ||= getComputedStyle(each).overflowX === "auto";

      const range = document.createRange();
      range.selectNode(text);
      const { left, right } = range.getBoundingClientRect();
      const runsOff = !scrollsSideways && (left < 0 || right > innerWidth);
      const isCut =
        getComputedStyle(element).overflow !== "visible" &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 4);
      const breaksAWord = [...text.data.matchAll(/\p{Script=Latin}+/gu)].some(
        ({ index, 0: word }) => {
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          return range.getClientRects().length > 1;
        },
      );
      if (runsOff || isCut || breaksAWord) misfits.push(text.data);
    }
    return misfits;
  });
}
