const { version } = require("../package.json");

// Native builds use ../app.config.ts. This file only describes the bundle that Metro serves to them and to a browser.
module.exports = {
    name: "Clearleaf",
    slug: "clearleaf",
    scheme: "clearleaf-dev",
    version,
    platforms: ["ios", "android", "web"],
    userInterfaceStyle: "automatic",
    web: { output: "single" },
    experiments: { reactCompiler: true },
};
