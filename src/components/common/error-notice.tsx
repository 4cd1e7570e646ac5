import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { Notice } from "@/design-system/molecules/notice";

export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="error" message={describeError(t, error)} /> : null;
}
