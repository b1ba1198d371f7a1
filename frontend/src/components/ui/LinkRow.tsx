import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { colors } from "@/theme";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import { Touchable } from "./Touchable";

interface Props extends Omit<RowProps, "children"> {
  busy?: boolean;
  onPress: () => void;
}

export function LinkRow({ busy = false, onPress, ...row }: Props): ReactNode {
  return (
    <Touchable aria-busy={busy} disabled={busy} onPress={onPress}>
      <Row {...row}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <Icon name="chevron-right" size={18} tone="muted" />
        )}
      </Row>
    </Touchable>
  );
}
