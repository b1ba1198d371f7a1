const circle = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;

function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - radius * 2, height - radius * 2];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const dot = (x: number, y: number): string => circle(x, y, 0.25);

const RING = circle(12, 12, 9);
const SLASH = "M4 3.5l16 17";
const TRAY = "M4 15v2.5A2.5 2.5 0 0 0 6.5 20h11a2.5 2.5 0 0 0 2.5-2.5V15";
const BELL = "M6 10a6 6 0 0 1 12 0c0 4 1 5.5 2 7H4c1-1.5 2-3 2-7zM10 20.3c1 .9 3 .9 4 0";
const CLOUD = "M7 18.5a4.5 4.5 0 0 1-.6-8.96a5.75 5.75 0 0 1 11.2 1A4 4 0 0 1 17.5 18.5z";
const EYE = `M2.5 12C4.5 7.8 8 5.5 12 5.5s7.5 2.3 9.5 6.5c-2 4.2-5.5 6.5-9.5 6.5S4.5 16.2 2.5 12z${circle(12, 12, 2.75)}`;

/** Strokes on a 24 grid. */
export const ICON_PATHS = {
  back: "M19 12H5M11 5.5L4.5 12l6.5 6.5",
  bell: BELL,
  "bell-off": BELL + SLASH,
  book: "M12 6.5C10 4.8 7 4.3 3.5 4.8v13.5c3.5-.5 6.5 0 8.5 1.7c2-1.7 5-2.2 8.5-1.7V4.8C17 4.3 14 4.8 12 6.5zM12 6.5V20",
  brush:
    "M10 12.5l7.6-8.3a1.7 1.7 0 0 1 2.4 2.4L12 14.5M3.5 20c2-.8 1.7-2.5 2.3-4.3a3.3 3.3 0 0 1 6.4 1.3c-.3 3-4.2 4-8.7 3z",
  cake: `M3.5 20.5h17M5 20.5V14a2.5 2.5 0 0 1 2.5-2.5h9A2.5 2.5 0 0 1 19 14v6.5M5 15.5c2.3 2 4.7 2 7 0c2.3 2 4.7 2 7 0M12 11.5V8${circle(12, 4.5, 0.75)}`,
  calendar: `${box(3.5, 5, 17, 15.5, 3.5)}M8 3v4M16 3v4M3.5 10.5h17`,
  camera: `M3 9.5A2.5 2.5 0 0 1 5.5 7h2L9 4.5h6L16.5 7h2A2.5 2.5 0 0 1 21 9.5V17a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 17z${circle(12, 13, 3.4)}`,
  check: "M5 12.5l4.7 4.7L19 7",
  "chevron-left": "M14.5 6l-6 6 6 6",
  "chevron-right": "M9.5 6l6 6-6 6",
  clock: `${RING}M12 7v5l3.2 2`,
  close: "M6 6l12 12M18 6L6 18",
  cloud: CLOUD,
  "cloud-off": CLOUD + SLASH,
  copy: `${box(8.5, 8.5, 12, 12, 3)}M15.3 5.3A2.7 2.7 0 0 0 12.8 3.5H6.5a3 3 0 0 0-3 3v6.3a2.7 2.7 0 0 0 1.8 2.5`,
  document:
    "M13.5 3H7.5A2.5 2.5 0 0 0 5 5.5v13A2.5 2.5 0 0 0 7.5 21h9a2.5 2.5 0 0 0 2.5-2.5v-10zM13.5 3v5.5H19M9 13h6M9 16.5h4",
  download: `${TRAY}M12 4v11M7.5 10.5L12 15l4.5-4.5`,
  "eye-off": EYE + SLASH,
  heart:
    "M12 20C7 16.6 3 13.3 3 9.1C3 4.3 9.4 2.7 12 7.3C14.6 2.7 21 4.3 21 9.1c0 4.2-4 7.5-9 10.9z",
  info: `${RING}M12 11.5v5${dot(12, 8)}`,
  leave: "M10 4H7a3 3 0 0 0-3 3v10a3 3 0 0 0 3 3h3M10 12h10.5M16 7.5l4.5 4.5-4.5 4.5",
  link: "M10 14a4.2 4.2 0 0 0 6 0l3-3a4.24 4.24 0 0 0-6-6l-1 1M14 10a4.2 4.2 0 0 0-6 0l-3 3a4.24 4.24 0 0 0 6 6l1-1",
  lock: `${box(5, 10.5, 14, 10, 3)}M8 10.5V7.5a4 4 0 0 1 8 0v3`,
  mail: `${box(3, 5, 18, 14, 3)}M3.5 8l8.5 5.5L20.5 8`,
  more: circle(5.5, 12, 0.7) + circle(12, 12, 0.7) + circle(18.5, 12, 0.7),
  note: "M7.5 4h9a4 4 0 0 1 4 4v5.5a4 4 0 0 1-4 4H12L7.5 21v-3.5a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM8.5 9h7M8.5 12.5h4",
  palette: `M12 3a9 9 0 0 0 0 18c3.2 0 .3-5 3.8-5H17a4 4 0 0 0 4-4c0-5-4-9-9-9z${dot(7.5, 12)}${dot(10, 7.75)}${dot(15, 8.25)}`,
  pair: circle(8.5, 12, 6) + circle(15.5, 12, 6),
  pencil: "M4 20l1-4.7L15.8 4.5a2.6 2.6 0 0 1 3.7 3.7L8.7 19zM14 6.5l3.5 3.5",
  phone: `${box(6.5, 2.5, 11, 19, 3)}M11 18h2`,
  photo: `${box(3.5, 3.5, 17, 17, 4)}${circle(9, 9, 1.5)}M5.5 19.8l8.3-7.6a1.8 1.8 0 0 1 2.5 0l4.2 4`,
  plus: "M12 5v14M5 12h14",
  qr: `${box(4, 4, 6, 6, 1.5)}${box(14, 4, 6, 6, 1.5)}${box(4, 14, 6, 6, 1.5)}M14 17v-3h3M20 17v3h-3${dot(20, 14)}${dot(14, 20)}`,
  refresh: "M4 11a8 8 0 0 1 14.5-3.6M19.5 3.5V8H15M20 13a8 8 0 0 1-14.5 3.6M4.5 20.5V16H9",
  search: `${circle(10.5, 10.5, 6.5)}M15.3 15.3L20 20`,
  send: "M20.5 3.5l-6 17-3.7-7.3L3.5 9.5zM20.5 3.5l-9.7 9.7",
  settings: `M4 7.5h8M18 7.5h2M4 16.5h2M12 16.5h8${circle(15, 7.5, 2.75)}${circle(9, 16.5, 2.75)}`,
  share:
    "M8 10h-.5A2.5 2.5 0 0 0 5 12.5v6A2.5 2.5 0 0 0 7.5 21h9a2.5 2.5 0 0 0 2.5-2.5v-6a2.5 2.5 0 0 0-2.5-2.5H16M12 14.5V3M8.5 6.3L12 3l3.5 3.3",
  shield: "M12 3l7.5 2.8v5.7c0 4.5-3 7.8-7.5 9.5c-4.5-1.7-7.5-5-7.5-9.5V5.8zM9 12l2.2 2.2L15 10",
  sparkle:
    "M11 5c.7 5 2.9 7.3 8 8c-5.1.7-7.3 3-8 8c-.7-5-2.9-7.3-8-8c5.1-.7 7.3-3 8-8zM19 3v4M17 5h4",
  star: "M12 3.5l2.7 5.6 6.1.8-4.5 4.3 1.1 6.1-5.4-3-5.4 3 1.1-6.1L3.2 9.9l6.1-.8z",
  trash:
    "M4 7h16M9 7V5a1.5 1.5 0 0 1 1.5-1.5h3A1.5 1.5 0 0 1 15 5v2M6 7l.8 11.3A2.4 2.4 0 0 0 9.2 20.5h5.6a2.4 2.4 0 0 0 2.4-2.2L18 7M10 11v5.5M14 11v5.5",
  undo: "M8.5 4.5L4 9l4.5 4.5M4 9h10.5a5.25 5.25 0 0 1 0 10.5H10",
  upload: `${TRAY}M12 15V4M7.5 8.5L12 4l4.5 4.5`,
  warning: `M10.3 4.7a2 2 0 0 1 3.4 0l7.2 12.3a2 2 0 0 1-1.7 3H4.8a2 2 0 0 1-1.7-3zM12 9.5V13${dot(12, 16.5)}`,
  widgets: box(3.5, 3.5, 7, 7, 2.25) + circle(17, 7, 3.5) + box(3.5, 13.5, 17, 7, 2.25),
} as const;

export type IconName = keyof typeof ICON_PATHS;
