import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express, { Router } from "express";

import type { DriveSettings } from "@/adapters/drive/DriveClient";
import { createDriveCloud } from "@/adapters/drive/driveCloud";
import type { CloudStore } from "@/services/CloudStore";

import { driveRoutes } from "./driveRoutes";
import { LoopbackDrive } from "./LoopbackDrive";
import { loopbackSettings } from "./loopbackSettings";

export interface TestDrive {
  drive: LoopbackDrive;
  /** Sees each request before Drive does. */
  inTheWay: Router;
  settingsOf: (account: string) => DriveSettings;
  phone: (account: string, changes?: Partial<DriveSettings>) => CloudStore;
  stop: () => void;
}

/** A Drive on a free loopback port. */
export async function startDrive(): Promise<TestDrive> {
  const drive = new LoopbackDrive();
  const inTheWay = Router();
  const server = express().use(inTheWay, driveRoutes(drive)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const stop = (): void => server.close().closeAllConnections();
  return {
    drive,
    inTheWay,
    settingsOf: (account) => loopbackSettings(url, account),
    phone: (account, changes) =>
      createDriveCloud({ ...loopbackSettings(url, account), ...changes }),
    stop,
  };
}
