import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { Provider } from "react-redux";

import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/Services";
import { storeFor } from "@/store/createStore";

const routes = require.context("./app");

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={storeFor(services)}>
        <ExpoRoot context={routes} />
      </Provider>
    </ServicesContext>
  );
}
