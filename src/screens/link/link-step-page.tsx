import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StepProgress } from "@/components/link/step-progress";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { StackPage } from "@/screens/layout/stack-page";

export const LINK_STEPS = ["button", "wifi", "id", "search", "name", "location"] as const;

export type LinkStep = (typeof LINK_STEPS)[number];

type Props = PropsWithChildren<{
  step: LinkStep;
  title?: string;
  message?: string;
  footer: ReactNode;
}>;

export function LinkStepPage({ step, title, message, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StackPage title={t("link.title")} footer={footer}>
      <StepProgress step={LINK_STEPS.indexOf(step) + 1} total={LINK_STEPS.length} />
      <Column gap={6} style={{ marginBottom: 4 }}>
        <Text role="heading" variant="title">
          {title ?? t(`link.${step}.title`)}
        </Text>
        <Text color="textSubtle">{message ?? t(`link.${step}.message`)}</Text>
      </Column>
      {children}
    </StackPage>
  );
}
