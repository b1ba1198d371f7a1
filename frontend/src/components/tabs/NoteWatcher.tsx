import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { selectIsLocked } from "@/store/lock/selectors";
import { selectPartnerName } from "@/store/notes/selectors";
import { showNotice } from "@/store/notices/thunks";
import { selectIsOnScreen } from "@/store/phone/slice";
import { selectUnreadNote } from "@/store/unread/selectors";
import { markNotesRead } from "@/store/unread/thunks";

/** These show a new note themselves. */
const [HOME, NOTES] = ["/", "/notes"];

/** Marks a new note as read once the thread is in view, and mentions it on any other screen. */
export function NoteWatcher(): null {
  const dispatch = useAppDispatch();
  const path = usePathname();
  const unreadId = useAppSelector((state) => selectUnreadNote(state)?.id);
  const isInView = useAppSelector((state) => selectIsOnScreen(state) && !selectIsLocked(state));
  const name = useAppSelector(selectPartnerName);

  useEffect(() => {
    if (unreadId && isInView && path === NOTES) void dispatch(markNotesRead());
  }, [dispatch, unreadId, isInView, path]);

  const mention = useEffectEvent(() => {
    if (!isInView || path === HOME || path === NOTES) return;
    const words = msg("New note from {name}", { name });
    dispatch(showNotice("info", words));
  });
  useEffect(() => {
    if (unreadId) mention();
  }, [unreadId]);

  return null;
}
