import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import lingui from "eslint-plugin-lingui";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

/** Each layer of the app may import only those after it. */
const LAYERS = ["app", "components", "hooks", "store", "services", "domain"];

/** So may each folder of the store. */
const STORE_FOLDERS = [
  ...["backup", "onboarding", "lifecycle", "sync", "migrations", "counters"],
  ...["cards", "rating", "reminders", "notes", "widgets", "dates", "photos", "plus", "lock"],
  ...["support", "sharing", "relay", "phone", "records", "replication", "storage", "notices"],
];

/** Strings that need no translation. Every other one goes through `t` or `msg`. */
const NOT_FOR_PEOPLE = {
  ignore: [
    // A key, a path or a colour: no space, and no capital to begin with.
    "^[^A-Z\\s]\\S*$",
    "^[A-Z0-9_-]+$",
    "^(SinceWe|Plus|SinceWe Plus|iCloud|Google Drive|Android)$",
    // The name of an error, and a calendar file's rules.
    "^Problem$",
    "^FREQ=",
    // SVG paths and transforms, and CSS values.
    "^[MLHVCSQTAZmlhvcsqtaz\\d\\s.,-]+$",
    "^(rgba?|translate|rotate|scale)\\(|\\dpx\\b|^xM(in|id|ax)Y",
    // Names in code: a class, a font or a folder, an HTTP header, a time zone, an ISO time.
    "^[A-Z][A-Za-z]*(-|/)?[A-Z][A-Za-z]*$",
    "^T[\\d:]+Z$",
    // What is sent to Google Drive.
    "^Bearer$|Content-Type:|^(application|multipart)/|' in parents ",
    // A backup's name, which is the same in every language.
    "^SinceWe \\.zip$",
    // The phone's own font, and a scene's slots side by side.
    "^System$|^\\{\\w+\\} · \\{\\w+\\}$",
  ],
  ignoreFunctions: ["*Error", "DamagedData", "log.*", "*.log.*"],
  ignoreNames: ["cause"],
};

const NOT_FOR_PEOPLE_OUTSIDE_THE_APP = {
  // A platform's key or a header's name: one word with a capital, a digit or a mark inside it.
  ignore: [...NOT_FOR_PEOPLE.ignore, "^\\S+[A-Z\\d_]\\S*$"],
  ignoreFunctions: [...NOT_FOR_PEOPLE.ignoreFunctions, "join"],
  // Source code that prebuild writes.
  ignoreNames: ["INFO_PLIST", "START_JAVASCRIPT"],
};

const noDev = { regex: "^@sincewe/dev|/dev/", message: "Only tests import dev/." };
const noAdapters = { regex: "/adapters(/|$)", message: "Only entry points import adapters." };
const noViews = {
  regex: "^(react|expo|@react-native|@/theme|axios|socket\\.io|node:)",
  message: "Views and I/O reach this layer through arguments and services.",
};

function forbid(files, ...patterns) {
  return { files, ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function layerPatterns(layer) {
  const index = LAYERS.indexOf(layer);
  const above = LAYERS.slice(0, index).map((name) => ({
    regex: `^(@/|(\\.\\./)+)${name}(/|$)`,
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  }));
  const pure = layer === "store" || layer === "domain" ? [noViews] : [];
  return [noDev, noAdapters, ...above, ...pure];
}

function storeFolderRule(folder, index) {
  const above = STORE_FOLDERS.slice(0, index).map((name) => ({
    regex: `^(@/store/|(\\.\\./)+)${name}/`,
    message: "No two folders of the store import each other: see STORE_FOLDERS.",
  }));
  return forbid([`frontend/src/store/${folder}/**`], ...layerPatterns("store"), ...above);
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "frontend/ios", "frontend/android", "test-results"]),
  expo,
  {
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "max-lines": ["error", 300],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,@sincewe}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript already checks these, and far faster.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: "tsconfig.json" } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/require-await": "off",
    },
  },
  forbid(["frontend/**", "backend/**", "protocol/**"], noDev),
  forbid(["frontend/src/*", "frontend/src/{theme,constants}/**"], noDev, noAdapters),
  LAYERS.map((layer) => forbid([`frontend/src/${layer}/**`], ...layerPatterns(layer))),
  STORE_FOLDERS.map(storeFolderRule),
  forbid(["backend/src/relay/**"], noDev, {
    regex: "/db(/|$)|^(pg|drizzle-orm)",
    message: "The relay stores nothing.",
  }),
  {
    files: ["frontend/src/**", "protocol/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes may lack toSorted: copy, then sort." },
      ],
    },
  },
  {
    files: ["frontend/src/**", "protocol/src/support.ts"],
    // The constants are names that the system knows the app's parts by.
    ignores: [...TESTS, "frontend/src/constants/**"],
    plugins: { lingui },
    rules: { "lingui/no-unlocalized-strings": ["error", NOT_FOR_PEOPLE] },
  },
  {
    files: ["frontend/{config,plugins}/**", "backend/src/pages/*", "backend/public/*.js"],
    ignores: TESTS,
    plugins: { lingui },
    rules: { "lingui/no-unlocalized-strings": ["error", NOT_FOR_PEOPLE_OUTSIDE_THE_APP] },
  },
);
