import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { fonts, space } from "@/theme";

import { LatestNoteTile } from "../notes/LatestNoteTile";
import { PartnerBanner } from "../sharing/PartnerBanner";
import { ShareTile } from "../sharing/ShareTile";
import { GuideGroup } from "../studio/GuideGroup";
import { SyncBanner } from "../sync/SyncBanner";
import { SyncHint } from "../sync/SyncHint";
import { Afterwards, RiseIn, Screen, Text } from "../ui";
import { FirstScreen } from "./FirstScreen";
import { PhotosTile } from "./PhotosTile";
import { StudioTile } from "./StudioTile";
import { TileRow } from "./TileRow";

export function HomeScreen(): ReactNode {
  return (
    <Screen contentStyle={styles.content}>
      <FirstScreen>
        <SyncBanner />
        <PartnerBanner />
        <View style={styles.header}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2} style={styles.name}>
            SinceWe
          </Text>
          <SyncHint />
        </View>
      </FirstScreen>
      <Afterwards>
        <TileRow order={2} wide={<LatestNoteTile />} narrow={<PhotosTile />} />
        <TileRow order={3} wide={<StudioTile />} narrow={<ShareTile />} />
        <RiseIn order={4}>
          <GuideGroup />
        </RiseIn>
      </Afterwards>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: 0 },
  // The featured card's thread rises into the mark, just before the name.
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.lg,
    marginTop: space.md,
    marginLeft: 58,
    marginBottom: -space.xs,
  },
  name: { fontFamily: fonts.number },
});
