import { require } from "tsx/cjs/api";

// Expo compiles this file alone, so tsx loads the TypeScript behind it.
const { appConfig } = require("./config/app.ts", import.meta.url) as typeof import("./config/app");

export default appConfig;
