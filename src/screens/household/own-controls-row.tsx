import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { HEATER_LIST_KEY } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useLiveState } from "@/composition/use-stores";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListRow } from "@/design-system/molecules/list";
import { useToast } from "@/design-system/molecules/toast";
import { useRefreshHousehold } from "@/screens/household/use-household";

/** A watcher's own switch, which exists while the owner grants operation. */
export function OwnControlsRow({ isGranted }: { isGranted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useContainer();
  const heater = useHeater();
  const refreshHousehold = useRefreshHousehold();
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const showToast = useToast();
  const setControls = useMutation({
    mutationFn: (areControlsEnabled: boolean) =>
      api.put("/heaters/{heater_id}/membership", {
        path: { heater_id: heater.id },
        body: { areControlsEnabled },
      }),
    async onSuccess({ canOperate }) {
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: HEATER_LIST_KEY }),
        refreshHousehold(),
      ]);
      showToast(t(`household.ownControls.${canOperate ? "turnedOn" : "turnedOff"}`));
    },
    onError: (error) => showToast(describeError(t, error), "error"),
  });
  const title = t("household.ownControls.title");

  if (!isGranted) return <ListRow title={title} subtitle={t("household.ownControls.notGranted")} />;
  return (
    <ListRow
      title={title}
      subtitle={t(`household.ownControls.${heater.canOperate ? "on" : "off"}`)}
      trailing={
        <Toggle
          label={title}
          isOn={heater.canOperate}
          isDisabled={setControls.isPending || !isPhoneOnline}
          onChange={setControls.mutate}
        />
      }
    />
  );
}
