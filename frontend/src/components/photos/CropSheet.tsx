import type { ReactNode } from "react";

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
  const footer = onNext ? (
    <Button label="See next photo" onPress={onNext} />
  ) : (
    <Button label="Keep this crop" onPress={sheet.onClose} />
  );
  return (
    <Sheet title="On your widgets" footer={footer} {...sheet}>
      {children}
    </Sheet>
  );
}
