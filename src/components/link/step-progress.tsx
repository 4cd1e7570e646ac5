import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "@/design-system/atoms/stack";
import { usePalette } from "@/design-system/theme";

export function StepProgress({ step, total }: { step: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const steps = Array.from({ length: total }, (_, index) => index + 1);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t("link.progress", { step, total })}
      gap={6}
      style={{ marginVertical: 6 }}
    >
      {steps.map((number) => (
        <View
          key={number}
          style={{
            flex: 1,
            height: 6,
            borderRadius: 3,
            backgroundColor: number <= step ? palette.inverse : palette.divider,
          }}
        />
      ))}
    </Row>
  );
}
