import { type ReactNode, useEffect } from "react";
import Toast from "react-native-toast-message";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { noticeShown, selectNotice } from "@/store/notices/slice";

import { ToastHost } from "../ui";

const GLANCE_MS = 2500;
const READING_MS_PER_CHARACTER = 45;

export function Notices(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);

  useEffect(() => {
    if (!notice) return;
    const visibilityTime = GLANCE_MS + notice.text.length * READING_MS_PER_CHARACTER;
    Toast.show({ type: notice.tone, text1: notice.text, visibilityTime });
    dispatch(noticeShown());
  }, [dispatch, notice]);

  return <ToastHost />;
}
