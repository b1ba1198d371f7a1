import type { PhoneSettings } from "../phone/state";

export type Choice = {
  [Name in keyof PhoneSettings]: PhoneSettings[Name] extends boolean
    ? { setting: Name; label: string; options?: never }
    : { setting: Name; label: string; options: Record<PhoneSettings[Name] & string, string> };
}[keyof PhoneSettings];

const ACCESS = { granted: "Allowed", denied: "Denied" };

/** The settings that each phone's panel offers, by heading. */
export const CHOICES: Record<string, Choice[]> = {
  Phone: [
    { setting: "platform", label: "Kind", options: { ios: "iPhone", android: "Android" } },
    {
      setting: "timeZone",
      label: "Time zone",
      options: {
        "America/Los_Angeles": "Los Angeles",
        "America/New_York": "New York",
        "America/Santiago": "Santiago",
        "Europe/London": "London",
        "Europe/Berlin": "Berlin",
        "Asia/Kolkata": "Kolkata",
        "Asia/Seoul": "Seoul",
        "Australia/Lord_Howe": "Lord Howe",
        "Pacific/Auckland": "Auckland",
      },
    },
    {
      setting: "locale",
      label: "Language",
      options: {
        "en-US": "English (US)",
        "en-GB": "English (UK)",
        "es-ES": "Spanish",
        "pt-BR": "Portuguese (Brazil)",
        "fr-FR": "French",
        "de-DE": "German",
        "ko-KR": "Korean",
        "ja-JP": "Japanese",
        "zh-Hans-CN": "Chinese (Simplified)",
        "th-TH": "Thai (not translated)",
      },
    },
    {
      setting: "screenLock",
      label: "Passcode",
      options: { unlocks: "Unlocks", refuses: "Refuses", none: "Not set up" },
    },
  ],
  Conditions: [
    { setting: "online", label: "Online" },
    {
      setting: "cloud",
      label: "Cloud",
      options: {
        on: "On",
        off: "Off",
        slow: "Slow",
        full: "Full",
        flaky: "Flaky",
        unreachable: "Unreachable",
      },
    },
    {
      setting: "storeAnswer",
      label: "Store",
      options: {
        succeed: "Sells",
        cancel: "User cancels",
        pend: "Needs approval",
        refuse: "Refuses",
        hang: "Never answers",
      },
    },
    {
      setting: "pushOutcome",
      label: "Its pushes",
      options: { sent: "Arrive", unavailable: "Are lost", dead_token: "Dead token" },
    },
    { setting: "wakesForPush", label: "Wakes for a silent push" },
    { setting: "pushDistributor", label: "Android has a push distributor" },
    { setting: "dropAcks", label: "Drop acks" },
    { setting: "diskFull", label: "Disk is full" },
  ],
  Permissions: [
    {
      setting: "notifications",
      label: "Notifications",
      options: { unasked: "Not asked", ...ACCESS },
    },
    { setting: "photoAccess", label: "Photos", options: ACCESS },
    { setting: "cameraAccess", label: "Camera", options: ACCESS },
  ],
};
