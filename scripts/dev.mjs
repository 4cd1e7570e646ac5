// Starts the development server and, once it is ready, Expo.
// Modes: preview (browser, stand-ins), device (a phone on the LAN), server (no Expo).
import { spawn, spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import { createInterface } from "node:readline";

const mode = process.argv[2];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function findServerPython() {
  const probe = "import sys, apiflask, flask_cors; print(sys.executable)";
  const result = spawnSync("poetry", ["-C", "server", "run", "python", "-c", probe]);
  if (result.error)
    exitWithMessage("Poetry is missing: install it, then run `poetry -C server install`.");
  if (result.status !== 0)
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  return result.stdout.toString().trim();
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return (
    lan?.address ??
    exitWithMessage("No LAN address found: set HOST to the one that the phone can reach.")
  );
}

const children = [];

function stopChildren() {
  for (const child of children) child.kill("SIGTERM");
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on("exit", (code) => {
    process.exitCode ??= code ?? 0;
    stopChildren();
  });
  return child;
}

function startExpo(apiUrl) {
  const expoArguments = mode === "device" ? ["--dev-client"] : ["dev", "--web", "--localhost"];
  startChild(
    process.execPath,
    ["node_modules/expo/bin/cli", "start", ...expoArguments, ...process.argv.slice(3)],
    {
      stdio: "inherit",
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);

const host = process.env.HOST ?? (mode === "device" ? findLanAddress() : "127.0.0.1");
const server = startChild(findServerPython(), ["-m", "dev", "--host", host], {
  cwd: "server",
  stdio: ["ignore", "pipe", "inherit"],
});
createInterface({ input: server.stdout }).on("line", (line) => {
  console.log(line);
  const apiUrl = line.match(/ready at (\S+)/)?.[1];
  if (!apiUrl) return;
  console.log("Test logins are in dev/README.md");
  if (mode !== "server") startExpo(apiUrl);
});
