import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsLocked } from "@/store/lock/selectors";
import { noticeDismissed, selectNotice } from "@/store/notices/slice";

import { Toast } from "../ui";

export function Notices(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const isLocked = useAppSelector(selectIsLocked);
  // Under the lock it would run out unseen.
  if (!notice || isLocked) return null;
  return <Toast message={notice} onHidden={() => dispatch(noticeDismissed(notice))} />;
}
