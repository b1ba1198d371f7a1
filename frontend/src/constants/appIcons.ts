export interface AppIcon {
  /** What the system knows it by. Its picture is `assets/icons/NAME.png`. */
  name: "Plum" | "Linen" | "Scarlet" | "Midnight" | "Blush" | "Forest";
  /** From top to bottom. */
  ground: readonly [string, string];
  thread: string;
}

export const MAIN_APP_ICON: AppIcon = {
  name: "Plum",
  ground: ["#46253A", "#17121A"],
  thread: "#F0414E",
};

export const ALTERNATE_APP_ICONS: readonly AppIcon[] = [
  { name: "Linen", ground: ["#FFF8F0", "#F0DFD0"], thread: "#D62F3D" },
  { name: "Scarlet", ground: ["#E63946", "#9B2333"], thread: "#FFF3EA" },
  { name: "Midnight", ground: ["#1F2C55", "#0C1024"], thread: "#FFD166" },
  { name: "Blush", ground: ["#FFD9E2", "#F7A8BF"], thread: "#8E2458" },
  { name: "Forest", ground: ["#1B5646", "#0B2620"], thread: "#FFC9C2" },
];
