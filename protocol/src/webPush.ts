const SUBSCRIPTION_TOKEN = /^(https:\/\/[^\s#]+)#([\w-]{87})\.([\w-]{22})$/;

/** Where an Android phone takes pushes, and the keys of RFC 8291 in unpadded base64url. */
export interface Subscription {
  endpoint: string;
  keys: { p256dh: string; auth: string };
}

/** What a phone needs from the server before it subscribes. */
export interface WebPushSettings {
  /** The VAPID public key in base64url. Null if the server sends no Web Push. */
  publicKey: string | null;
  /** The push services that the server posts to, each with its port unless that is 443. */
  hosts: string[];
}

export function subscriptionToken({ endpoint, keys }: Subscription): string {
  return `${endpoint}#${keys.p256dh}.${keys.auth}`;
}

export function readSubscription(token: string): Subscription | null {
  const [, endpoint, p256dh, auth] = SUBSCRIPTION_TOKEN.exec(token) ?? [];
  return endpoint && p256dh && auth ? { endpoint, keys: { p256dh, auth } } : null;
}

/** Compares the text up to the path, so that no URL parser can read another host out of it. */
export function isListedEndpoint(endpoint: string, hosts: readonly string[]): boolean {
  return hosts.some((host) => endpoint.startsWith(`https://${host}/`));
}
