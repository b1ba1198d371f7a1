import "@/adapters/globalRandom";
// Lingui picks plurals with Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";

import { registerRootComponent } from "expo";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { startBackgroundWork } from "@/adapters/backgroundWork";
import { createServices } from "@/adapters/createServices";
import { createPlatform } from "@/adapters/platform";
import { withSystemScreens } from "@/adapters/systemScreens";
import { App } from "@/App";
import { serverAddress } from "@/constants/serverAddress";
import { storeFor } from "@/store/createStore";

const serverUrl = serverAddress(process.env.EXPO_PUBLIC_SERVER_URL).origin;
const platform = createPlatform(serverUrl);
const services = withSystemScreens(createServices(serverUrl, platform));

void preventAutoHideAsync();
startBackgroundWork(services, platform);

function Root(): ReactElement {
  useEffect(() => void storeFor(services).ready.finally(hide), []);
  return <App services={services} />;
}

registerRootComponent(Root);
