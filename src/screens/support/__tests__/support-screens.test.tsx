import { screen } from "@testing-library/react-native";
import { createStatus, NOW } from "@/__tests__/support/fixtures";
import {
  HEATER_PATH,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";

const CONTACTS = {
  email: "support@example.com",
  phone: null,
  hours: null,
  url: null,
  maxMessageLength: 20,
};
const REPLIES = {
  "GET /support/faq": {
    items: [
      {
        id: "no-water",
        category: "faults",
        question: "No supply",
        answer: "Open the valve",
        errorCodes: ["U22"],
      },
    ],
  },
  "GET /support/contacts": CONTACTS,
  "GET /support/tickets": { items: [] },
};

async function openSupport(replies = {}, services = {}) {
  const app = await renderApp({ replies: { ...REPLIES, ...replies }, services });
  await openTab("Support");
  return app;
}

async function submitMessage(message, replies) {
  const app = await openSupport(replies);
  await pressButton("Contact us");
  await typeText("Message", message);
  await pressButton("Send message");
  return app;
}

test("a search without a match offers Contact", async () => {
  await openSupport();
  await typeText(/^Search/, "warranty");
  await screen.findByText("No answer found");
  expect(screen.getByRole("button", { name: "Contact us" })).toBeOnTheScreen();
});

test("a fault on Home opens its entry", async () => {
  await renderApp({ replies: REPLIES, status: createStatus({ errorCode: "U22" }) });
  await pressButton("What to do");
  expect(await screen.findByText("Open the valve")).toBeOnTheScreen();
});

test("an over-long message is refused beside the field", async () => {
  await submitMessage("a".repeat(21));
  expect(await screen.findByText("Keep it under 20 characters.")).toBeOnTheScreen();
});

test("sending again after a lost response repeats the ticket's ID", async () => {
  const { server } = await submitMessage("No hot water");
  await pressButton("Send message");
  const [first, second] = server.listBodies("POST /support/tickets");
  expect(second).toEqual({ ...first, message: "No hot water" });
});

test("a draft survives leaving the screen", async () => {
  await submitMessage("No hot water");
  await pressButton("Back");
  await pressButton("Contact us");
  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("No hot water");
});

test("a later fault replaces the code of an earlier one in an untouched message", async () => {
  const app = await renderApp({ replies: REPLIES, status: createStatus({ errorCode: "U22" }) });
  await pressButton("What to do");
  await pressButton("Contact us");
  await pressButton("Back");
  await app.emitStatus({ errorCode: "H54" });
  await pressButton("What to do");
  await pressButton("Contact us");
  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(/^[^\n]*H54\s*$/);
});

test("a fault's code is added to an existing draft", async () => {
  const app = await submitMessage("No hot water");
  await pressButton("Back");
  await openTab("Home");
  await app.emitStatus({ errorCode: "U22" });
  await pressButton("What to do");
  await pressButton("Contact us");
  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(/U22\sNo hot water$/);
});

test("a failure to load past tickets is shown", async () => {
  await openSupport({ "GET /support/tickets": new ApiError("rateLimited", "") });
  await pressButton("Contact us");
  expect(await screen.findByText("Your messages")).toBeOnTheScreen();
});

test("a search's only result can be closed", async () => {
  await openSupport();
  await typeText(/^Search/, "valve");
  await screen.findByText("Open the valve");
  await pressButton("No supply");
  expect(screen.queryByText("Open the valve")).toBeNull();
});

test("a failed ticket is sent again without retyping", async () => {
  const ticket = {
    id: "t1",
    category: "fault",
    message: "Leak",
    status: "failed",
    createdAt: NOW.toISOString(),
  };
  const { server } = await openSupport({ "GET /support/tickets": { items: [ticket] } });
  await pressButton("Contact us");
  await pressButton("Send again");
  expect(server.listBodies("POST /support/tickets/t1/retry")).toHaveLength(1);
});

test("without a support address there is no form", async () => {
  await openSupport({ "GET /support/contacts": { ...CONTACTS, email: null } });
  await pressButton("Contact us");
  await screen.findByText(/Messages can't be sent from the app/);
  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("a manual that cannot be downloaded offers a retry", async () => {
  const documents = {
    openDocument: () => Promise.reject(new ApiError("unreachable", "")),
    viewers: {},
  };
  const manuals = { items: [{ kind: "guide", format: "html", checksum: "a" }] };
  await openSupport({ [`GET ${HEATER_PATH}/manuals`]: manuals }, { documents });
  await pressButton("Manual");
  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
