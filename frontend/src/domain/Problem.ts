/** An error whose message is written for the user: it names the cause and what to do. */
export class Problem extends Error {
  override name = "Problem";
}
