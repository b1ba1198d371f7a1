import type { ReactNode } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { Button, Sheet } from "../ui";

interface Props {
  visible: boolean;
  onClose: () => void;
  onHidden?: () => void;
  /** Given while another new photo waits its turn. */
  onNext?: () => void;
  /** The photo's `FocusPicker`. */
  children: ReactNode;
}

export function CropSheet({ onNext, children, ...sheet }: Props): ReactNode {
  const t = useTranslate();
  const footer = onNext ? (
    <Button label={t("See next photo")} onPress={onNext} />
  ) : (
    <Button label={t("Keep this crop")} onPress={sheet.onClose} />
  );
  return (
    <Sheet title={t("On your widgets")} footer={footer} {...sheet}>
      {children}
    </Sheet>
  );
}
