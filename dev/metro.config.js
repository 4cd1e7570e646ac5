const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Metro reads and reloads only files under its project root or watchFolders.
config.watchFolders = ["src", "node_modules"].map((name) => path.resolve(__dirname, "..", name));

module.exports = config;
