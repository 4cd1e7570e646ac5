import { useEffect } from "react";
import { useContainer } from "@/composition/use-container";
import { useLanguage } from "@/composition/use-language";
import { useLiveState, useSession } from "@/composition/use-stores";
import { updateUser } from "@/screens/settings/update-user";

/** Keeps the language of the account's mail and notifications the same as the app's. */
export function useAccountLanguage(): void {
  const container = useContainer();
  const language = useLanguage();
  const isOutdated = useSession(({ user }) => user !== null && user.language !== language);
  const isConnected = useLiveState((state) => state.isSocketConnected);

  useEffect(() => {
    // An update that fails is repeated on the next connection.
    if (isOutdated && isConnected) updateUser(container, { language }).catch(() => undefined);
  }, [container, language, isOutdated, isConnected]);
}
