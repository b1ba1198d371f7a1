import { type ReactNode, useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsOnScreen } from "@/store/phone/slice";
import { darkroomClosed, darkroomOpened, selectExposure } from "@/store/widgets/slice";

import { ExposureView } from "./ExposureView";

/** Lets the store filter and blur photos for as long as the app is on screen. */
export function PhotoDarkroom(): ReactNode {
  const dispatch = useAppDispatch();
  const onScreen = useAppSelector(selectIsOnScreen);
  const exposure = useAppSelector(selectExposure);

  useEffect(() => {
    if (!onScreen) return;
    dispatch(darkroomOpened());
    return () => void dispatch(darkroomClosed());
  }, [dispatch, onScreen]);

  return exposure && <ExposureView key={exposure.id} exposure={exposure} />;
}
