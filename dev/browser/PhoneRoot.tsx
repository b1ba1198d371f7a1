import {
  lazy,
  memo,
  type ReactElement,
  Suspense,
  useLayoutEffect,
  useSyncExternalStore,
} from "react";

import { App } from "@/App";
import { chooseLocale } from "@sincewe/protocol/language";

import type { BrowserPhone } from "./BrowserPhone";

const SystemLayer = lazy(() => import("../screens/SystemLayer"));

// Each render of the router's root mounts every screen afresh.
const SteadyApp = memo(App);

export function PhoneRoot({ phone }: { phone: BrowserPhone }): ReactElement {
  const { subscribe, get } = phone.system;
  const services = useSyncExternalStore(subscribe, () => phone.appServices());
  const covered = useSyncExternalStore(subscribe, () => get().screen !== "app");
  const locale = useSyncExternalStore(subscribe, () => get().locale);

  // The browser picks Han glyphs, line breaks and a screen reader's voice by it, as a phone does.
  useLayoutEffect(() => {
    document.documentElement.lang = chooseLocale([locale]);
  }, [locale]);

  return (
    <>
      <div inert={covered} aria-hidden={covered} style={{ display: "contents" }}>
        {services && <SteadyApp services={services} />}
      </div>
      <Suspense>{(covered || get().notch) && <SystemLayer phone={phone} />}</Suspense>
    </>
  );
}
