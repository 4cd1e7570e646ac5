// Each layer may import only the layers listed for it.
const ALLOWED_LAYERS = {
  i18n: [],
  "design-system": [],
  domain: [],
  infrastructure: ["domain"],
  composition: ["i18n", "design-system", "domain", "infrastructure"],
  components: ["i18n", "design-system", "domain"],
  screens: ["i18n", "design-system", "domain", "composition", "components"],
  navigation: ["i18n", "design-system", "domain", "composition", "components", "screens"],
};
const TESTS = "/__tests__/";
const NATIVE_ONLY_PACKAGES = [
  "@rnmapbox",
  "@react-native-community/datetimepicker",
  "expo-(background-task|camera|file-system|location|notifications|secure-store|sharing|task-manager)",
  "react-native-(blob-util|pdf|webview)",
];

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_LAYERS).map(([layer, allowed]) => ({
      name: `layer-${layer}`,
      severity: "error",
      from: { path: `^src/${layer}/`, pathNot: TESTS },
      to: {
        path: "^src/",
        pathNot: [`^src/(${[layer, ...allowed].join("|")})/`, "/api/schema\\.d\\.ts$"],
      },
    })),
    {
      name: "domain-is-pure",
      severity: "error",
      from: { path: "^src/domain/", pathNot: TESTS },
      to: { path: "^node_modules/", pathNot: "date-fns" },
    },
    {
      name: "no-dev-code-in-production",
      severity: "error",
      from: { path: "^(src/|index\\.ts)", pathNot: TESTS },
      to: { path: ["^dev/", TESTS] },
    },
    {
      name: "native-packages-only-in-native-adapters",
      severity: "error",
      from: { pathNot: ["^src/infrastructure/native/", TESTS] },
      to: { path: `^node_modules/(${NATIVE_ONLY_PACKAGES.join("|")})/` },
    },
    {
      name: "native-adapters-only-from-the-production-entry",
      severity: "error",
      from: { pathNot: ["^index\\.ts", "^src/infrastructure/native/", TESTS] },
      to: { path: "^src/infrastructure/native/" },
    },
    { name: "no-cycles", severity: "error", from: {}, to: { circular: true } },
    { name: "no-unresolved-imports", severity: "error", from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^dev/dist" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
};
