import { type ReactElement, useEffect, useState } from "react";

import type { PhoneLink } from "./PhoneLink";
import type { Album } from "../phone/state";

/** The newest image in one of a phone's albums. */
export function KeptImage({ link, album }: { link: PhoneLink; album: Album }): ReactElement {
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    void link.phone.images(album).then((images) => {
      const newest = new Blob(images.slice(-1) as BlobPart[], { type: "image/png" });
      setUri(URL.createObjectURL(newest));
    });
  }, [link, album]);

  return (
    <a href={uri} target="_blank" rel="noreferrer">
      <img src={uri} alt="Open at full size" height={96} />
    </a>
  );
}
