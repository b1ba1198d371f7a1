import { msg } from "@/locales";

import { useCommand } from "./useCommand";

/** Opens an address in the phone's browser. A bare path is a page on our server. */
export function useOpenLink(): (link: string) => void {
  const { run } = useCommand();
  return (link) =>
    run(
      (_, __, { device, serverUrl }) =>
        device.openLink(link.startsWith("/") ? serverUrl + link : link),
      msg("Couldn't open that page. Try again."),
    );
}
