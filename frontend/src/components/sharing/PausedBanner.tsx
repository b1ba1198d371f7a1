import type { ReactNode } from "react";

import { Obstacle } from "@/domain/sharing/Obstacle";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnOtherAccount, selectPairing } from "@/store/sharing/selectors";
import { selectSyncOutcome } from "@/store/sync/slice";

import { ObstacleBanner } from "./ObstacleBanner";

/** The two still share, but nothing can pass until this phone is back in its cloud account. */
export function PausedBanner(): ReactNode {
  const cloud = useServices().cloud.name;
  const isPaired = useAppSelector(selectPairing) !== null;
  const isOff = useAppSelector((state) => selectSyncOutcome(state).status === "off");
  const isOnOtherAccount = useAppSelector(selectIsOnOtherAccount);
  if (!isPaired || !(isOff || isOnOtherAccount)) return null;
  const obstacle = new Obstacle(isOff ? "cloud_off" : "other_account", cloud);
  return <ObstacleBanner kind="warning" obstacle={obstacle} />;
}
