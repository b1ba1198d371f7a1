import type { FileExchange } from "../phone/documents";

/** Files come from the browser's file chooser, and leave as downloads. */
export const fileExchange: FileExchange = {
  choose: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
  async receive(file) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement("a"), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
  },
};
