import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { lazy } from "react";

import { BrowserPhone } from "./browser/BrowserPhone";
import { loadFonts } from "./browser/loadFonts";
import { PhoneRoot } from "./browser/PhoneRoot";
import { STAGE_HOST } from "./browser/remote";

loadFonts();

if (location.pathname !== "/phones.html") {
  const phone = new BrowserPhone();
  registerRootComponent(() => <PhoneRoot phone={phone} />);
} else if (location.hostname === STAGE_HOST) {
  registerRootComponent(lazy(() => import("./stage/Stage")));
} else {
  location.hostname = STAGE_HOST;
}
