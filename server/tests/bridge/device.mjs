// A water heater on the independent `echonet-lite` stack, which parses and builds every frame.
// Usage: node device.mjs <own loopback address> <the bridge's loopback address>
// Each line on stdin is a JSON object of properties to change and announce, and is answered on
// stdout with all current values.
import dgram from "node:dgram";
import readline from "node:readline";
import EL from "echonet-lite";

const [address, controllerAddress] = process.argv.slice(2);
const HEATER = "026b01";
const CONTROLLER = "05ff01";
const SETTABLE_EPCS = ["b0", "b4", "c7", "ca", "e3"];

const values = {
  80: "30",
  88: "42",
  "8c": Buffer.from("TEST-HEATER\0").toString("hex"),
  b0: "41",
  b2: "42",
  b4: "00",
  c3: "42",
  c7: "00",
  ca: "00",
  d3: "29",
  e1: "00c8",
  e3: "42",
  ea: "42",
};
values["9e"] = encodePropertyList(SETTABLE_EPCS);
values["9f"] = encodePropertyList([...Object.keys(values), "9f"]);

function encodePropertyList(epcs) {
  return EL.toHexString(epcs.length) + epcs.join("");
}

function announceValue(epc, value) {
  values[epc] = value;
  EL.sendOPC1(controllerAddress, HEATER, CONTROLLER, EL.INF, epc, value);
}

function applyWrite(epc, value) {
  values[epc] = value;
  if (epc === "e3") setTimeout(() => announceValue("ea", value), 200);
  if (epc === "b0") setTimeout(() => announceValue("b2", value === "42" ? "41" : "42"), 200);
}

function handleRequest(sender, request, error) {
  if (error || request.DEOJ !== HEATER) return;
  const entries = Object.entries(values).map(([epc, value]) => [epc, EL.toHexArray(value)]);
  const details = { [HEATER]: Object.fromEntries(entries) };
  if (request.ESV === EL.GET) EL.replyGetDetail(sender, request, details);
  if (request.ESV !== EL.SETC) return;
  const settableEntries = entries.filter(([epc]) => SETTABLE_EPCS.includes(epc));
  EL.replySetDetail(sender, request, { [HEATER]: Object.fromEntries(settableEntries) });
  for (const [epc, value] of Object.entries(request.DETAILs)) {
    if (SETTABLE_EPCS.includes(epc)) applyWrite(epc, value);
  }
}

// `EL.initialize` binds every interface and multicasts, so its settings are made here instead.
EL.usingIF.v4 = address;
EL.EL_Multi = controllerAddress;
EL.Multi = controllerAddress;
EL.ignoreMe = false;
EL.autoGetProperties = false;
EL.Node_details.d6 = EL.toHexArray(`01${HEATER}`);

const socket = dgram.createSocket("udp4", (datagram, sender) =>
  EL.returner(datagram, sender, handleRequest),
);
socket.bind(EL.EL_port, address, () => console.log("ready"));

readline
  .createInterface({ input: process.stdin })
  .on("line", (line) => {
    for (const [epc, value] of Object.entries(JSON.parse(line))) announceValue(epc, value);
    console.log(JSON.stringify(values));
  })
  .on("close", () => process.exit());
