import { lazy, type ReactElement, Suspense, useSyncExternalStore } from "react";

import { App } from "@/App";

import type { BrowserPhone } from "./BrowserPhone";

const SystemLayer = lazy(() => import("../screens/SystemLayer"));

export function PhoneRoot({ phone }: { phone: BrowserPhone }): ReactElement {
  const { subscribe, get } = phone.system;
  const services = useSyncExternalStore(subscribe, () => phone.appServices());
  const covered = useSyncExternalStore(subscribe, () => get().screen !== "app");

  return (
    <>
      <div inert={covered} aria-hidden={covered} style={{ display: "contents" }}>
        {services && <App services={services} />}
      </div>
      <Suspense>{(covered || get().notch) && <SystemLayer phone={phone} />}</Suspense>
    </>
  );
}
