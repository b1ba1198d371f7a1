export { exchangeNotes, takeNotes } from "./exchange";
export { mirrorNotes, takeMirroredNotes } from "./mirror";
