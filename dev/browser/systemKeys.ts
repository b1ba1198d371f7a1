/** What the pretend phone keeps in `localStorage`. A test writes these before the page loads. */
export const SYSTEM_KEYS = { state: "phone:state", serverUrl: "phone:server" };
