import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

type Command = [program: string, ...args: string[]];

const BY_NODE: Command = [process.execPath, "--import", "tsx", "src/main.ts"];

export interface ReleaseServer {
  pid: number;
  port: number;
  url: string;
  logLines: string[];
  /** Gives the exit code, or null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The release entry in a process of its own. Rejects with what it printed if it won't start. */
export async function spawnReleaseServer(
  settings: Record<string, string>,
  [program, ...args]: Command = BY_NODE,
): Promise<ReleaseServer> {
  const child = spawn(program, args, {
    cwd: new URL("../../backend", import.meta.url),
    env: { NODE_ENV: "production", PORT: "0", BIND_ADDRESS: "127.0.0.1", ...settings },
  });
  const closed = once(child, "close");
  const logLines: string[] = [];
  createInterface(child.stderr).on("line", (line) => logLines.push(line));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const { port } = JSON.parse(line) as { port?: number };
      if (port) resolve(port);
    });
    closed.then(() => reject(new Error(logLines.join("\n"))), reject);
  });

  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return { pid: child.pid!, port, url: `http://127.0.0.1:${port}`, logLines, stop };
}
