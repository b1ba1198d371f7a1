import { lazy, memo, type ReactElement, Suspense, useSyncExternalStore } from "react";

import { App } from "@/App";

import type { BrowserPhone } from "./BrowserPhone";

const SystemLayer = lazy(() => import("../screens/SystemLayer"));

// Each render of the router's root mounts every screen afresh.
const SteadyApp = memo(App);

export function PhoneRoot({ phone }: { phone: BrowserPhone }): ReactElement {
  const { subscribe, get } = phone.system;
  const services = useSyncExternalStore(subscribe, () => phone.appServices());
  const covered = useSyncExternalStore(subscribe, () => get().screen !== "app");

  return (
    <>
      <div inert={covered} aria-hidden={covered} style={{ display: "contents" }}>
        {services && <SteadyApp services={services} />}
      </div>
      <Suspense>{(covered || get().notch) && <SystemLayer phone={phone} />}</Suspense>
    </>
  );
}
