import { createContext } from "react";

/** Tells VoiceOver which voice to use, since the app's language may not be the phone's. */
export const LocaleContext = createContext<string | undefined>(undefined);
