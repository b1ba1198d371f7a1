import { type Translate, translator } from "@/locales";
import { selectLocale } from "@/store/phone/slice";

import { useAppSelector } from "./useStore";

export function useTranslate(): Translate {
  return translator(useAppSelector(selectLocale));
}
