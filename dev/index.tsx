import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { lazy } from "react";

import { BrowserPhone } from "./browser/BrowserPhone";
import { loadFonts } from "./browser/loadFonts";
import { PhoneRoot } from "./browser/PhoneRoot";

loadFonts();

if (location.pathname === "/phones.html") {
  registerRootComponent(lazy(() => import("./stage/Stage")));
} else {
  const phone = new BrowserPhone();
  registerRootComponent(() => <PhoneRoot phone={phone} />);
}
