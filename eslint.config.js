const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");

const folderPatterns = {
  client: ["@/*", "**/client/**"],
  server: ["@server/*", "**/server/**"],
  catalogue: ["@catalogue/*", "../**/catalogue/**"],
};

/** Imports run one way: client → shared ← server → catalogue → shared. */
function mayNotImport(folder, others, morePatterns = []) {
  const group = [...others.flatMap((other) => folderPatterns[other]), ...morePatterns];
  return {
    files: [`${folder}/**`],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ group, message: `Not available to ${folder}/.` }] }],
    },
  };
}

const message = "Hermes, the phones' JavaScript engine, lacks this.";
const missingInHermes = [
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames"].map((property) => ({
    object: "Intl",
    property,
    message,
  })),
  { object: "Object", property: "groupBy", message },
  { object: "Map", property: "groupBy", message },
  { property: "toSorted", message },
];

module.exports = defineConfig([
  globalIgnores(["dist", "data", ".cache", ".expo", "test-results", "android", "ios"]),
  expo,
  prettier,
  {
    // tsc checks these already, and they parse every imported package again.
    rules: {
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  mayNotImport("client", ["server", "catalogue"]),
  mayNotImport("server", ["client"]),
  mayNotImport("catalogue", ["client", "server"]),
  mayNotImport("shared", ["client", "server", "catalogue"], ["node:*", "react", "react-native", "expo*"]),
  {
    files: ["client/**", "shared/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": ["error", ...missingInHermes],
      "no-restricted-globals": ["error", { name: "Temporal", message }],
    },
  },
]);
