import { type ReactElement, useEffect, useState } from "react";

import { SceneView } from "@/components/widget/SceneView";
import type { Pictures } from "@/domain/widget/images/picture";
import type { Face } from "@/domain/widget/scene";
import type { FileStore } from "@/services/FileStore";
import { readPictures } from "@/store/widgets/readFaces";

interface Props {
  face: Face;
  /** The widgets' container. */
  files: FileStore;
  width?: number;
}

/** A widget as the phone shows it, with the images that the container holds. */
export function StoredScene({ face, files, width }: Props): ReactElement {
  const [shown, setShown] = useState<{ face: Face; pictures: Pictures }>({ face, pictures: {} });

  useEffect(() => {
    let current = true;
    void readPictures(files, face).then((pictures) => current && setShown({ face, pictures }));
    return () => {
      current = false;
    };
  }, [face, files]);

  return <SceneView {...shown} width={width} />;
}
