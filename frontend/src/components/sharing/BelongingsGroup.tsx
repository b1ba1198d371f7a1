import { useFormikContext } from "formik";
import type { ReactNode } from "react";

import type { Belongings } from "@/domain/sharing/carryOver";
import { creditFor } from "@/domain/sharing/credit";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectMemberId, selectOwnDates, selectPhotos } from "@/store/records/selectors";
import { selectFormerPartner } from "@/store/sharing/selectors";

import { ItemPicker } from "./ItemPicker";
import { CouplePhoto } from "../photos/CouplePhoto";
import { Text } from "../ui";

/** Asks what to take from this phone's counter, which is about to become an earlier one. */
export function BelongingsGroup(): ReactNode {
  const t = useTranslate();
  const { values, setValues } = useFormikContext<Belongings>();
  const selfId = useAppSelector(selectMemberId);
  const former = useAppSelector(selectFormerPartner);

  return (
    <>
      <ItemPicker
        title={t("Bring with you|heading over photos and dates to take to the new counter")}
        photos={useAppSelector(selectPhotos)}
        dates={useAppSelector(selectOwnDates)}
        picks={values}
        onChange={(picks) => void setValues({ ...values, ...picks })}
        creditOf={({ addedBy }) =>
          former && addedBy ? t(creditFor(addedBy === selfId, former.nickname)) : undefined
        }
        renderPhoto={(photo) => <CouplePhoto photo={photo} />}
      />
      <Text variant="detail" tone="muted">
        {t("The counter you have now is kept in Settings, under Earlier counters.")}
      </Text>
    </>
  );
}
