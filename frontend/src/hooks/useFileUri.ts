import { useEffect, useState } from "react";

import { selectImagesArrived, selectStorageId } from "@/store/records/selectors";
import { CounterStorage } from "@/store/storage/CounterStorage";

import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

/** The address of one of the counter's files: undefined while looking, null if it is missing. */
export function useFileUri(name: string | null): string | null | undefined {
  const services = useServices();
  const storageId = useAppSelector(selectStorageId);
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  const uri = found?.name === name ? found.uri : undefined;
  // A sync or an import may bring a missing file.
  const arrivals = useAppSelector((state) => (uri === null ? selectImagesArrived(state) : null));

  useEffect(() => {
    if (!name || !storageId) return;
    let wanted = true;
    void new CounterStorage(services, storageId).files
      .uri(name)
      .catch((error: unknown) => {
        services.log.error("A file couldn't be opened", error);
        return null;
      })
      .then((address) => wanted && setFound({ name, uri: address }));
    return () => {
      wanted = false;
    };
  }, [services, storageId, name, arrivals]);

  return name ? uri : null;
}
