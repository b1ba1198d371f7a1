import { type ReactNode, useEffect } from "react";
import Toast from "react-native-toast-message";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsLocked } from "@/store/lock/selectors";
import { noticeShown, selectNotice } from "@/store/notices/slice";

import { ToastHost } from "../ui";

const GLANCE_MS = 2500;
const READING_MS_PER_CHARACTER = 45;

export function Notices(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const isLocked = useAppSelector(selectIsLocked);

  useEffect(() => {
    // Under the lock it would run out unseen.
    if (!notice || isLocked) return;
    const visibilityTime = GLANCE_MS + notice.text.length * READING_MS_PER_CHARACTER;
    Toast.show({ type: notice.tone, text1: notice.text, visibilityTime });
    dispatch(noticeShown());
  }, [dispatch, notice, isLocked]);

  return <ToastHost />;
}
