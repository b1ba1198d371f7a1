// Prints one language's texts for App Store Connect and the Play Console.
import { serverAddress } from "@/constants/serverAddress";
import { languageOf, LANGUAGES } from "@sincewe/protocol/language";

import { listing } from "../../frontend/config/listing";

const [locale = "", server = process.env.EXPO_PUBLIC_SERVER_URL] = process.argv.slice(2);
const language = languageOf(locale);
if (!language || !server) {
  console.error(`Usage: npm run listing -- <${LANGUAGES.join("|")}> <the server's https address>`);
  process.exit(1);
}

const { appStore, googlePlay } = listing(language, serverAddress(server).origin);
for (const [store, fields] of Object.entries({
  "App Store": appStore,
  "Google Play": googlePlay,
})) {
  for (const [field, text] of Object.entries(fields))
    console.log(`# ${store}: ${field}\n${text}\n`);
}
