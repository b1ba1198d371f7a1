import { execFile, type ExecFileOptions } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

export const REPO = join(import.meta.dirname, "../..");

/** Gives what the command printed. A failure's message holds what it printed as errors. */
export async function run(
  command: string,
  args: string[],
  options: Pick<ExecFileOptions, "cwd" | "env"> = {},
): Promise<string> {
  return (await promisify(execFile)(command, args, { cwd: REPO, maxBuffer: 2 ** 28, ...options }))
    .stdout;
}

/** The files that are committed or could be, from the top of the repository. */
export async function sourceFiles(...patterns: string[]): Promise<string[]> {
  const options = ["--cached", "--others", "--exclude-standard", "-z"];
  return (await run("git", ["ls-files", ...options, ...patterns])).split("\0").filter(Boolean);
}
