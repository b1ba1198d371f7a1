import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";

import { Banner } from "../ui";

interface Props {
  message?: string;
}

export function PhotoAccessBanner({
  message = "SinceWe sees only the photos you pick. Allow access in your phone's settings to add one.",
}: Props): ReactNode {
  const { run } = useCommand();
  const onPress = (): void =>
    run((_, __, { device }) => device.openSettings(), "Couldn't open your phone's settings.");
  return (
    <Banner
      kind="warning"
      icon="photo"
      title="Photo access is off"
      message={message}
      action={{ label: "Open settings", onPress }}
    />
  );
}
