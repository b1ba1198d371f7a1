import { copyFile, mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";

import type { Bytes } from "@/domain/bytes";
import type { Instant, TimeZone } from "@/domain/calendar";
import type { WidgetKind } from "@/domain/widget/kinds";
import type { Face, WidgetSize } from "@/domain/widget/scene";
import type { TextLine } from "@/domain/widget/text/textLines";

import { REPO, run, sourceFiles } from "../run";

/** A root file system with Swift in it, for a Linux that packages none. Unset, Swift is on PATH. */
const ROOT = process.env.SWIFT_ROOT ?? "";

export interface Question {
  kind: WidgetKind;
  size: WidgetSize;
  now: Instant;
  timeZone: TimeZone;
  isBuddhist?: boolean;
  push?: { noteId: string; card: string };
  builtIn?: string;
}

/** One entry of a timeline. With no scene, the widget asks the user to open the app. */
export interface Answer extends Partial<Face> {
  at: Instant;
  label?: string;
  lines?: TextLine[];
  /** For a push: its title, body and hidden body, and the body if it hadn't opened. */
  alert?: string[];
}

export type Files = ReadonlyMap<string, Bytes>;
export type Ask = (question: Question) => Promise<Answer[]>;

/** A temporary folder that holds a copy of all our Swift, where the compiler can see it. */
export class SwiftBuild {
  private containers = 0;

  private constructor(
    private readonly folder: string,
    readonly sources: ReadonlyMap<string, string>,
  ) {}

  static async open(): Promise<SwiftBuild> {
    const folder = join("/tmp", basename(await mkdtemp(join(ROOT, "/tmp/sincewe-"))));
    const sources = new Map<string, string>();
    for (const file of await sourceFiles("*.swift")) {
      const copy = join(folder, basename(file));
      await copyFile(join(REPO, file), join(ROOT, copy));
      sources.set(copy, await readFile(join(REPO, file), "utf8"));
    }
    return new SwiftBuild(folder, sources);
  }

  parse(file: string): Promise<string> {
    return inRoot("swiftc", ["-frontend", "-parse", file]);
  }

  /** Builds `main.swift` with each file that needs only what Foundation has on every system. */
  async build(): Promise<void> {
    const portable = [...this.sources]
      .filter(([, code]) => !/^import (?!Foundation$)|SecurityApplicationGroup/m.test(code))
      .map(([file]) => file);
    await inRoot("swiftc", ["-warnings-as-errors", ...portable, "-o", join(this.folder, "ask")]);
  }

  async container(files: Files): Promise<Ask> {
    const container = join(this.folder, String((this.containers += 1)));
    for (const [name, bytes] of files) {
      const path = join(ROOT, container, name);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes);
    }
    return async (question) => {
      const json = JSON.stringify({ ...question, container });
      return JSON.parse(await inRoot(join(this.folder, "ask"), [json])) as Answer[];
    };
  }

  close(): Promise<void> {
    return rm(join(ROOT, this.folder), { recursive: true });
  }
}

function inRoot(command: string, args: string[]): Promise<string> {
  return ROOT ? run("chroot", [ROOT, command, ...args]) : run(command, args);
}
