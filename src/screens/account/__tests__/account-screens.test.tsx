import { screen } from "@testing-library/react-native";
import { pressButton, renderApp, SESSION, typeText } from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";

async function signIn(replies) {
  const app = await renderApp({ isSignedIn: false, replies });
  await typeText("E-mail", "aiko@example.com");
  await typeText("Password", "a password");
  await pressButton("Sign in");
  return app;
}

test("signing in stores the token in the secure store", async () => {
  const { container } = await signIn({ "POST /auth/login": SESSION });
  await screen.findByText("Maple Street");
  expect(await container.services.tokenStore.readToken()).toBe(SESSION.token);
});

test("refused credentials show a message and keep the input", async () => {
  await signIn({ "POST /auth/login": new ApiError("invalidCredentials", "") });
  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("aiko@example.com");
});

test("an unreachable server shows a message", async () => {
  await signIn({});
  expect(await screen.findByText(/Couldn't reach Hotwell/)).toBeOnTheScreen();
});

test("a taken e-mail is reported on sign-up", async () => {
  const replies = { "POST /auth/signup": new ApiError("emailTaken", "") };
  await renderApp({ isSignedIn: false, replies });
  await pressButton("Create an account");
  await typeText("Your name", "Aiko");
  await typeText("E-mail", "aiko@example.com");
  await typeText("Password", "a password");
  await pressButton("Create account");
  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test("an incorrect reset code is reported", async () => {
  const replies = {
    "POST /auth/reset": "",
    "POST /auth/reset/confirm": new ApiError("invalidResetCode", "", { code: "" }),
  };
  await renderApp({ isSignedIn: false, replies });
  await typeText("E-mail", "aiko@example.com");
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await typeText("Code from the e-mail", "AAAA-AAAA");
  await typeText("New password", "a new password");
  await pressButton("Set password and sign in");
  expect(await screen.findByText(/code is wrong or has expired/)).toBeOnTheScreen();
});

test("a 401 leads to Sign in", async () => {
  await renderApp({ replies: { "POST /auth/refresh": new ApiError("unauthorized", "") } });
  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
});

test("a network error keeps the session", async () => {
  const { container } = await renderApp({
    replies: { "GET /heaters": new ApiError("unreachable", "") },
  });
  await screen.findByText("Couldn't load this");
  expect(container.sessionStore.getState().token).toBe(SESSION.token);
});
