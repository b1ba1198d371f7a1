export { exchangeNotes } from "./exchange";
export { mirrorNotes } from "./mirror";
