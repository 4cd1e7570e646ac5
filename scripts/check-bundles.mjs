// Fails if an exported phone bundle holds a module from dev/ or exceeds the size limit.
import { readdirSync, readFileSync, statSync } from "node:fs";

const MAX_BUNDLE_BYTES = 6_000_000;

for (const platform of ["ios", "android"]) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith(".hbc"))}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const projectSources = sources.filter((source) => !source.includes("node_modules"));
  const devSources = projectSources.filter((source) => /(^|\/)(dev|__tests__)\//.test(source));
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${projectSources.length} project modules`,
  );
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(", ")}`);
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
