import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormField } from "@/components/common/form-field";
import type { Form } from "@/components/common/use-form";
import { AdapterIllustration, ILLUSTRATION_HEIGHT } from "@/components/link/adapter-illustration";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { RADII } from "@/design-system/tokens";
import { checkAdapterId, formatAdapterId, normalizeAdapterId } from "@/domain/input-rules";
import { LinkStepPage } from "@/screens/link/link-step-page";

type CameraState = "off" | "scanning" | "foreignCode" | "denied";

export function AdapterIdStep({ form }: { form: Form<{ adapterId: string }> }): ReactElement {
  const { t } = useTranslation();
  const { camera, device, QrScanner } = useContainer().services;
  const [cameraState, setCameraState] = useState<CameraState>("off");
  const isScanning = cameraState === "scanning" || cameraState === "foreignCode";

  async function toggleScanning(): Promise<void> {
    if (isScanning) return setCameraState("off");
    setCameraState((await camera.requestPermission()) === "granted" ? "scanning" : "denied");
  }

  async function handleScan(text: string): Promise<void> {
    if (checkAdapterId(text)) return setCameraState("foreignCode");
    setCameraState("off");
    device.playHaptic("success");
    await form.setFieldValue("adapterId", formatAdapterId(normalizeAdapterId(text)));
    await form.submitForm();
  }

  return (
    <LinkStepPage
      step="id"
      footer={<Button label={t("common.continue")} onPress={form.submitForm} />}
    >
      {isScanning ? (
        <View style={styles.viewfinder}>
          <QrScanner onScan={handleScan} />
        </View>
      ) : (
        <AdapterIllustration highlight="label" />
      )}
      {cameraState === "foreignCode" && (
        <Notice tone="warning" message={t("link.id.foreignCode")} />
      )}
      {cameraState === "denied" && (
        <Notice
          tone="warning"
          icon="no-photography"
          message={t("link.id.cameraDenied")}
          action={{ label: t("common.openSettings"), onPress: device.openSettings }}
        />
      )}
      <Button
        variant="secondary"
        icon={isScanning ? "close" : "qr-code-scanner"}
        label={t(isScanning ? "link.id.stopScanning" : "link.id.scan")}
        onPress={toggleScanning}
      />
      <FormField
        form={form}
        name="adapterId"
        label={t("link.id.field")}
        isMonospaced
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </LinkStepPage>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: ILLUSTRATION_HEIGHT,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
});
