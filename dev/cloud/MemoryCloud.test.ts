import { once } from "node:events";

import express from "express";
import { onTestFinished } from "vitest";

import { createICloud } from "@/adapters/ios/iCloud";

import { cloudKitRoutes } from "./cloudKitRoutes";
import { describeCloudStore } from "./contract";
import { FakeCloudKit } from "./FakeCloudKit";
import { httpCloudKit } from "./httpCloudKit";
import { iCloudParts } from "./iCloudParts";
import { MemoryCloud } from "./MemoryCloud";
import { withConditions } from "./withConditions";

function underTest(cloud, storeFor) {
  let condition = "on";
  const conditions = { current: () => condition, travel: async () => undefined };
  return {
    phone: (account) => withConditions(storeFor(account), conditions),
    become: (next) => (next === "full" ? cloud.fullAccounts.add("one") : (condition = next)),
  };
}

for (const layout of ["one_address", "two_addresses"]) {
  describeCloudStore(`the fake cloud with ${layout}`, async () => {
    const cloud = new MemoryCloud(layout);
    return underTest(cloud, (account) => cloud.storeFor(account));
  });
}

describeCloudStore("iCloud over HTTP", async () => {
  const cloud = new MemoryCloud();
  const server = express()
    .use(cloudKitRoutes(new FakeCloudKit(cloud)))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close());
  return underTest(cloud, (account) =>
    createICloud(
      httpCloudKit(`http://127.0.0.1:${server.address().port}`, account),
      iCloudParts({ uuid: () => crypto.randomUUID() }),
    ),
  );
});
