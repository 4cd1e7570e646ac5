import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { ErrorNotice } from "@/components/common/error-notice";
import { FeatureCard } from "@/components/common/feature-card";
import { describeDistance } from "@/components/homecoming/distance-text";
import { createGeoSettingQuery } from "@/composition/geofences";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useLocationAccess } from "@/composition/use-permissions";
import { useLiveState } from "@/composition/use-stores";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { Notice } from "@/design-system/molecules/notice";
import { type GeoSetting, getHomeCoordinates } from "@/domain/homecoming";
import type { LocationAccess } from "@/domain/ports";
import {
  DeliveryStatus,
  MissingAccessNotice,
  MissingHomeNotice,
} from "@/screens/homecoming/homecoming-notices";
import { RadiusEditor } from "@/screens/homecoming/radius-editor";
import { useGeoSettingEditor } from "@/screens/homecoming/use-geo-setting-editor";

const APPEARANCE = { icon: "near-me", accent: "bath" } as const;

export function HomecomingCard(): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  const access = useLocationAccess();
  const {
    data: setting,
    error,
    refetch,
  } = useQuery(createGeoSettingQuery(useContainer(), heater.id));
  const title = t("homecoming.title");

  if (!heater.canOperate) {
    return (
      <FeatureCard {...APPEARANCE} title={title} summary={t("homecoming.off")}>
        <Text color="textSubtle">{t("homecoming.viewOnly")}</Text>
      </FeatureCard>
    );
  }
  if (setting && access) return <HomecomingControls setting={setting} access={access} />;
  if (!error) return <Skeleton height={130} />;
  return (
    <FeatureCard {...APPEARANCE} title={title} summary={t("common.loadFailed")}>
      <Notice
        tone="error"
        message={describeError(t, error)}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    </FeatureCard>
  );
}

function HomecomingControls({
  setting,
  access,
}: {
  setting: GeoSetting;
  access: LocationAccess;
}): ReactElement {
  const { t } = useTranslation();
  const home = getHomeCoordinates(useHeater());
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const editor = useGeoSettingEditor(setting);
  const isPossible = home !== null && access === "always";
  const enabledSummary = isPossible
    ? t("homecoming.summary", { distance: describeDistance(t, editor.radiusM) })
    : t("homecoming.paused");

  return (
    <FeatureCard
      {...APPEARANCE}
      title={t("homecoming.title")}
      summary={setting.enabled ? enabledSummary : t("homecoming.off")}
      control={
        <Toggle
          label={t("homecoming.title")}
          isOn={setting.enabled}
          isDisabled={!isPhoneOnline || editor.isSaving || !(isPossible || setting.enabled)}
          onChange={editor.saveEnabled}
        />
      }
    >
      {!setting.enabled && <Text color="textSubtle">{t("homecoming.description")}</Text>}
      {home === null && <MissingHomeNotice />}
      {home !== null && access !== "always" && (
        <MissingAccessNotice access={access} isEnabled={setting.enabled} />
      )}
      {isPossible && setting.enabled && (
        <>
          <RadiusEditor home={home} editor={editor} isDisabled={!isPhoneOnline} />
          <DeliveryStatus lastTriggeredAt={setting.lastTriggeredAt} />
        </>
      )}
      <ErrorNotice error={editor.error} />
    </FeatureCard>
  );
}
