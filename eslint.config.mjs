import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

// Each layer of the app may import only from those after it.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["store"],
  ["services", "api"],
  ["utils", "theme"],
];
const folder = (name) => `frontend/src/${name}`;

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(folder),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(folder),
    message: "Imports run one way: routes, components, hooks, store, services and api, core.",
  })),
  { target: "core/src", from: ["backend", "frontend"] },
  { target: "backend/src", from: "frontend" },
  { target: "frontend/src", from: "backend" },
];

const SOURCE = ["{core,backend,frontend}/src/**/*.{ts,tsx}", "scripts/**/*.ts"];

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "frontend/{ios,android}", "data", "**/test-results"]),
  expo,
  {
    settings: {
      "import/resolver": { typescript: { project: "frontend/tsconfig.json" } },
    },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
      // These parse every imported package to learn what the type checker already knows.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    languageOptions: { parser: typescript.parser },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    // These guard Metro's inlining of settings, which only the app goes through.
    ignores: ["frontend/src/**"],
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  {
    files: ["frontend/test/**", "e2e/**"],
    // Tests are outside the type checker's project, which is where the `@/` alias is declared.
    rules: { "import/no-unresolved": ["error", { ignore: ["^@/"] }] },
  },
  {
    files: ["frontend/src/**/*.{ts,tsx}"],
    ignores: ["frontend/src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Colours are named in the theme.",
        },
      ],
    },
  },
]);
