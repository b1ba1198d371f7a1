import type { Request } from "express";
import ipaddr from "ipaddr.js";

const LOCAL_RANGES = ["loopback", "private", "uniqueLocal"];
/** All of an IPv4 address, and the /56 that one IPv6 customer is given. */
const NETWORK_BYTES = 7;

export interface Caller {
  /** The phone's network, as far as a proxy is believed. */
  network: string;
  /** The network that the connection came from: the proxy's, if there is one. */
  peer: string;
}

/** Express's `trust proxy` when nothing is set: one proxy, on loopback or a private network. */
export function isLocalProxy(address: string, hop: number): boolean {
  return (
    hop === 0 && ipaddr.isValid(address) && LOCAL_RANGES.includes(ipaddr.process(address).range())
  );
}

function networkOf(address = ""): string | undefined {
  if (!ipaddr.isValid(address)) return undefined;
  return ipaddr.process(address).toByteArray().slice(0, NETWORK_BYTES).join(".");
}

export function callerOf({ ip, socket }: Request): Caller {
  // A socket that has closed may no longer know its address.
  const peer = networkOf(socket.remoteAddress) ?? "unknown";
  return { network: networkOf(ip) ?? peer, peer };
}
