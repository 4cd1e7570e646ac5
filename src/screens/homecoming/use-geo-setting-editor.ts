import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createGeoSettingQuery } from "@/composition/geofences";
import { useContainer } from "@/composition/use-container";
import { useRequestPushPermission } from "@/composition/use-push-permission";
import { useToast } from "@/design-system/molecules/toast";
import type { Schemas } from "@/domain/api-types";
import type { GeoSetting } from "@/domain/homecoming";

export type GeoSettingEditor = {
  /** The radius being dragged or saved, or else the saved one. */
  radiusM: number;
  isSaving: boolean;
  error: Error | null;
  previewRadius(radiusM: number): void;
  saveRadius(radiusM: number): void;
  saveEnabled(enabled: boolean): void;
};

export function useGeoSettingEditor(setting: GeoSetting): GeoSettingEditor {
  const { t } = useTranslation();
  const container = useContainer();
  const showToast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const [previewRadiusM, setPreviewRadiusM] = useState<number | null>(null);
  const { queryKey } = createGeoSettingQuery(container, setting.heaterId);

  const save = useMutation({
    // Saves run in order, so that the last radius chosen is the one that stays.
    scope: { id: "geo-setting" },
    mutationFn: (body: Schemas["GeoSettingUpdate"]) =>
      container.api.put("/heaters/{heater_id}/geo-setting", {
        path: { heater_id: setting.heaterId },
        body,
      }),
    onSuccess(saved) {
      container.queryClient.setQueryData(queryKey, saved);
      showToast(t("common.saved"));
    },
  });

  return {
    radiusM: previewRadiusM ?? (save.isPending ? save.variables : setting).radiusM,
    isSaving: save.isPending,
    error: save.error,
    previewRadius: setPreviewRadiusM,
    saveRadius(radiusM) {
      setPreviewRadiusM(null);
      save.mutate({ enabled: setting.enabled, radiusM });
    },
    saveEnabled: (enabled) =>
      save.mutate(
        { enabled, radiusM: setting.radiusM },
        { onSuccess: () => enabled && requestPushPermission() },
      ),
  };
}
