import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSize } from "@/components/ui";

import type { PhoneLink } from "./PhoneLink";
import { useSystemState } from "./useSystemState";
import type { Screen } from "../phone/state";

const SCREENS: [Screen, string][] = [
  ["app", "App"],
  ["home", "Home"],
  ["lock", "Lock"],
  ["standby", "StandBy"],
];
const UPRIGHT = { width: 390, height: 844 };
const ON_ITS_SIDE = { width: UPRIGHT.height, height: UPRIGHT.width };
const BEZEL = 12;

export function Handset({ link }: { link: PhoneLink }): ReactElement {
  const { phone, letter, origin } = link;
  const { screen } = useSystemState(link);
  const [room, onLayout] = useSize();
  const size = screen === "standby" ? ON_ITS_SIDE : UPRIGHT;
  const fit = (side: "width" | "height"): number => (room?.[side] ?? 0) / (size[side] + 2 * BEZEL);

  return (
    <section className="handset" aria-label={`Phone ${letter}`}>
      <View style={styles.room} onLayout={onLayout}>
        <div
          className="body"
          style={{ padding: BEZEL, scale: Math.min(1, fit("width"), fit("height")) }}
        >
          <iframe title={`Phone ${letter}`} src={origin} allow="clipboard-write" {...size} />
        </div>
      </View>
      <div className="segments">
        {SCREENS.map(([name, label]) => (
          <button
            key={name}
            aria-pressed={name === screen}
            onClick={() => void (name === "app" ? phone.open() : phone.show(name))}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, alignSelf: "stretch" } });
