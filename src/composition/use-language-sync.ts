import { useEffect } from "react";
import { useContainer } from "@/composition/use-container";
import { useLanguage } from "@/composition/use-language";
import { useLiveState, useSession } from "@/composition/use-stores";

/** The server writes notifications and mail in the language that it holds for the user. */
export function useLanguageSync(): void {
  const { api, sessionStore } = useContainer();
  const language = useLanguage();
  const user = useSession((session) => (session.token === null ? null : session.user));
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);

  useEffect(() => {
    if (user === null || user.language === language || !isPhoneOnline) return;
    api.patch("/me", { body: { language } }).then(
      () =>
        sessionStore.setState((session) =>
          session.user?.id === user.id ? { user: { ...session.user, language } } : session,
        ),
      // The next session renewal replaces `user`, which repeats the request.
      () => undefined,
    );
  }, [api, sessionStore, user, language, isPhoneOnline]);
}
