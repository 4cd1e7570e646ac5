import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/design-system/molecules/sheet";

/** The content of a route that has `SHEET_OPTIONS`. */
export function SheetPage(
  props: PropsWithChildren<{ title: string; subtitle?: string }>,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Sheet dismissLabel={t("common.close")} onDismiss={navigation.goBack} {...props} />;
}
