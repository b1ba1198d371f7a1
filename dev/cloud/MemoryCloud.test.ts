import { once } from "node:events";

import express from "express";
import { onTestFinished } from "vitest";

import { cloudRoutes } from "./cloudRoutes";
import { describeCloudStore } from "./contract";
import { createHttpCloud } from "./httpCloud";
import { MemoryCloud } from "./MemoryCloud";
import { withConditions } from "./withConditions";

function underTest(storeFor) {
  let condition = "on";
  return {
    phone: (account) => withConditions(storeFor(account), { current: () => condition }),
    become: (next) => (condition = next),
  };
}

for (const layout of ["one_address", "two_addresses"]) {
  describeCloudStore(`the fake cloud with ${layout}`, async () => {
    const cloud = new MemoryCloud(layout);
    return underTest((account) => cloud.storeFor(account));
  });
}

describeCloudStore("the fake cloud over HTTP", async () => {
  const server = express().use(cloudRoutes(new MemoryCloud())).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close());
  return underTest((account) =>
    createHttpCloud(`http://127.0.0.1:${server.address().port}`, account),
  );
});
