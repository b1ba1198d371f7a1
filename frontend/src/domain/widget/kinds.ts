/** The widgets that a phone can place, each with the screen that a tap on it opens. */
export const WIDGET_ROUTES = { counter: "/", countdown: "/dates", notes: "/notes" } as const;

export type WidgetKind = keyof typeof WIDGET_ROUTES;

/** These wear the couple's style and are drawn from a snapshot. */
export const COUNTING_KINDS = ["counter", "countdown"] as const;
export type CountingKind = (typeof COUNTING_KINDS)[number];

export const WIDGET_KINDS: readonly WidgetKind[] = [...COUNTING_KINDS, "notes"];
