import { type ReactNode, useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsOnScreen } from "@/store/phone/slice";
import { rendererUnmounted, rendererMounted, selectFilterJob } from "@/store/widgets/slice";

import { FilterJobView } from "./FilterJobView";

/** Lets the store filter and blur photos for as long as the app is on screen. */
export function FilterRenderer(): ReactNode {
  const dispatch = useAppDispatch();
  const onScreen = useAppSelector(selectIsOnScreen);
  const job = useAppSelector(selectFilterJob);

  useEffect(() => {
    if (!onScreen) return;
    dispatch(rendererMounted());
    return () => void dispatch(rendererUnmounted());
  }, [dispatch, onScreen]);

  return job && <FilterJobView key={job.id} job={job} />;
}
