import { useEffect, useState } from "react";

import { selectShelfId } from "@/store/records/selectors";
import { openShelf } from "@/store/storage/shelf";
import { selectPhotosArrived, selectSyncOutcome } from "@/store/sync/slice";

import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

/** The address of one of the counter's files: undefined while looking, null if it is missing. */
export function useFileUri(name: string | null): string | null | undefined {
  const services = useServices();
  const shelfId = useAppSelector(selectShelfId);
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  const uri = found?.name === name ? found.uri : undefined;
  // A sync or an import may bring a missing file.
  const lastSync = useAppSelector((state) => (uri === null ? selectSyncOutcome(state) : null));
  const arrivals = useAppSelector((state) => (uri === null ? selectPhotosArrived(state) : null));

  useEffect(() => {
    if (!name || !shelfId) return;
    let wanted = true;
    void openShelf(services, shelfId)
      .files.uri(name)
      .catch((error: unknown) => {
        services.log.error("A file couldn't be opened", error);
        return null;
      })
      .then((address) => wanted && setFound({ name, uri: address }));
    return () => {
      wanted = false;
    };
  }, [services, shelfId, name, lastSync, arrivals]);

  return name ? uri : null;
}
