import type { BrowserPhone } from "../browser/BrowserPhone";

export interface ScreenProps {
  phone: BrowserPhone;
}
