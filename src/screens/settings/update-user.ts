import type { Container } from "@/composition/container";
import type { Schemas } from "@/domain/api-types";

export async function updateUser(
  { api, sessionStore }: Container,
  body: Schemas["UserUpdate"],
): Promise<void> {
  const user = await api.patch("/me", { body });
  // The user can have signed out during the request.
  if (sessionStore.getState().user?.id === user.id) sessionStore.setState({ user });
}
