/** Ends a sync whose counter or partner has changed under it. */
export class Overtaken extends Error {
  override name = "Overtaken";
}
