import { createDecipheriv, createECDH, hkdfSync, randomBytes } from "node:crypto";

import { subscriptionToken } from "@sincewe/protocol/webPush";

const SALT_BYTES = 16;
const KEY_LENGTH_AT = 20;
const TAG_BYTES = 16;
const LAST_RECORD_MARK = 2;

/** A phone's end of Web Push. It follows RFC 8291 and RFC 8188, and shares no code with `web-push`. */
export class PushSubscriber {
  private readonly pair = createECDH("prime256v1");

  constructor(
    privateKey = randomBytes(32),
    private readonly auth = randomBytes(16),
  ) {
    this.pair.setPrivateKey(privateKey);
  }

  tokenFor(endpoint: string): string {
    const keys = {
      p256dh: this.pair.getPublicKey("base64url"),
      auth: this.auth.toString("base64url"),
    };
    return subscriptionToken({ endpoint, keys });
  }

  open(message: Buffer): string {
    const salt = message.subarray(0, SALT_BYTES);
    const recordAt = KEY_LENGTH_AT + 1 + message.readUInt8(KEY_LENGTH_AT);
    const senderKey = message.subarray(KEY_LENGTH_AT + 1, recordAt);

    const info = Buffer.concat([
      Buffer.from("WebPush: info\0"),
      this.pair.getPublicKey(),
      senderKey,
    ]);
    const secret = Buffer.from(
      hkdfSync("sha256", this.pair.computeSecret(senderKey), this.auth, info, 32),
    );
    const derive = (name: string, bytes: number): Buffer =>
      Buffer.from(hkdfSync("sha256", secret, salt, `Content-Encoding: ${name}\0`, bytes));

    const decipher = createDecipheriv("aes-128-gcm", derive("aes128gcm", 16), derive("nonce", 12));
    decipher.setAuthTag(message.subarray(-TAG_BYTES));
    const padded = Buffer.concat([
      decipher.update(message.subarray(recordAt, -TAG_BYTES)),
      decipher.final(),
    ]);
    return padded.subarray(0, padded.lastIndexOf(LAST_RECORD_MARK)).toString();
  }
}
