import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp, typeText } from "@/__tests__/support/render-app";

test("the return key does not submit a form that is already submitting", async () => {
  const { server } = await renderApp({
    isSignedIn: false,
    replies: { "POST /auth/login": () => new Promise(() => undefined) },
  });
  await typeText("E-mail", "aiko@example.com");
  await typeText("Password", "correct horse");
  const pressReturnKey = () =>
    act(async () => void fireEvent(screen.getByLabelText("Password"), "submitEditing"));
  await pressReturnKey();
  await pressReturnKey();
  expect(server.listBodies("POST /auth/login")).toHaveLength(1);
});
