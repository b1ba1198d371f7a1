import { existsSync } from "node:fs";

import {
  type InferType,
  number,
  type NumberSchema,
  object,
  string,
  type StringSchema,
  ValidationError,
} from "yup";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
const FINGERPRINTS = /^(?:[\dA-F]{2}(?::[\dA-F]{2}){31}(?:\s*,\s*(?!$)|$))+$/i;
const HOSTS = /^[\w.-]+(:\d+)?(\s*,\s*[\w.-]+(:\d+)?)*$/;
/** Those of Play services, and of the distributors ntfy, Sunup and Conversations. */
const PUBLIC_PUSH_SERVICES =
  "fcm.googleapis.com,ntfy.sh,updates.push.services.mozilla.com,up.conversations.im";

export class ConfigError extends Error {
  override name = "ConfigError";
}

function wholeNumber(min: number, max: number): NumberSchema {
  const message = `must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function appleId(): StringSchema {
  return string().matches(/^[A-Z\d]{10}$/, "must be ten capitals and digits, as Apple shows it");
}

function storeUrl(): StringSchema {
  return string().matches(/^https:\/\/\S+$/, "must be an https:// address");
}

function neededWith(setting: string, schema: StringSchema): StringSchema {
  return schema.when(setting, ([value]) =>
    value ? schema.required(`is needed with ${setting}`) : schema,
  );
}

const limit = wholeNumber(1, 1_000_000);

const configSchema = object({
  DATABASE_URL: string()
    .required("is missing: set it to PostgreSQL's address, such as postgres://user@host/sincewe")
    .matches(/^postgres(ql)?:\/\//, "must start with postgres://"),
  PORT: wholeNumber(0, 65_535).default(4000),
  BIND_ADDRESS: string(),
  PROXY_HOPS: wholeNumber(0, 10),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`)
    .default("info"),

  WRONG_CODES_PER_10_MINUTES: limit.default(10),
  WRONG_CODES_BURST: limit.default(60),
  INVITES_PER_HOUR: limit.default(60),
  INVITES_BURST: limit.default(100),
  SUPPORT_MESSAGES_PER_HOUR: limit.default(30),
  PUSHES_PER_MINUTE: limit.default(3000),
  PUSHES_TO_ONE_PHONE_PER_MINUTE: limit.default(120),

  APP_ID: string()
    .matches(/^[\w-]+(\.[\w-]+)+$/, "must be the app's bundle id, such as com.example.app")
    .default("app.sincewe"),
  APPLE_TEAM_ID: neededWith("APNS_KEY_FILE", appleId()),
  ANDROID_CERT_SHA256: string().matches(
    FINGERPRINTS,
    "must be SHA-256 fingerprints like AB:CD:…, with commas between them",
  ),
  APP_STORE_URL: storeUrl(),
  PLAY_STORE_URL: storeUrl(),
  SUPPORT_EMAIL: string().email("must be an email address"),

  APNS_KEY_FILE: string().test("exists", "names no file", (file) => !file || existsSync(file)),
  APNS_KEY_ID: neededWith("APNS_KEY_FILE", appleId()),
  APNS_ENVIRONMENT: string()
    .oneOf(["production", "sandbox"] as const, "must be production or sandbox")
    .default("production"),

  VAPID_PRIVATE_KEY: string().matches(
    /^[\w-]{43}$/,
    "must be the private key that `npx web-push generate-vapid-keys` prints",
  ),
  VAPID_SUBJECT: neededWith(
    "VAPID_PRIVATE_KEY",
    string().matches(/^(mailto:\S+@|https:\/\/)\w\S*$/, "must be a mailto: or https:// address"),
  ),
  WEB_PUSH_HOSTS: string()
    .lowercase()
    .matches(HOSTS, "must be host names like ntfy.sh, with commas between them")
    .default(PUBLIC_PUSH_SERVICES),
});

export type Config = InferType<typeof configSchema>;

/** Throws a `ConfigError` that names every wrong setting, and quotes none: one holds a password. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.keys(configSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    return configSchema.validateSync(Object.fromEntries(settings), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const lines = new Set(error.inner.map(({ path, message }) => `${path} ${message}.`));
    throw new ConfigError([...lines].join("\n"));
  }
}
