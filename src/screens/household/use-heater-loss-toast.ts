import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useHeaterList } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { useToast } from "@/design-system/molecules/toast";

/** Names a heater that leaves the user's list, whether this phone or another caused it. */
export function useHeaterLossToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const isSignedIn = useSession((session) => session.token !== null);
  const { data } = useHeaterList();
  const heaters = isSignedIn ? data : undefined;
  const previousHeaters = useRef(heaters);

  useEffect(() => {
    const lostHeater =
      heaters && previousHeaters.current?.find(({ id }) => heaters.every((item) => item.id !== id));
    previousHeaters.current = heaters;
    if (lostHeater === undefined) return;
    const { name, role } = lostHeater;
    if (role === "owner") showToast(t("settings.unlink.done", { name }));
    else showToast(t("household.accessEnded", { name }), "info");
  }, [heaters, showToast, t]);
}
