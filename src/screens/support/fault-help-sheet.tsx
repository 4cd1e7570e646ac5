import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/design-system/atoms/button";
import { Card } from "@/design-system/atoms/card";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { findFaultEntry } from "@/domain/faq-search";
import { QueryContent } from "@/screens/layout/query-content";
import { SheetPage } from "@/screens/layout/sheet-page";
import { useFaq } from "@/screens/support/use-support-queries";

export function FaultHelpSheet({
  route,
}: StaticScreenProps<{ code: string | null }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const faq = useFaq();
  const { code } = route.params;
  const title = code ? t("home.fault.titleWithCode", { code }) : t("home.fault.title");

  return (
    <SheetPage title={title}>
      <QueryContent query={faq} hasCacheNotice={false} skeleton={<Skeleton height={140} />}>
        {(entries) => {
          const entry = findFaultEntry(entries, code ?? "");
          return (
            <Card>
              <Text variant="strong">{entry?.question}</Text>
              <Text>{entry?.answer}</Text>
            </Card>
          );
        }}
      </QueryContent>
      <Button
        icon="mail"
        label={t("support.contact.title")}
        onPress={() => navigation.dispatch(StackActions.replace("Contact", { faultTitle: title }))}
      />
      <Button
        variant="secondary"
        icon="menu-book"
        label={t("support.manual.title")}
        onPress={() => navigation.dispatch(StackActions.replace("Manual"))}
      />
    </SheetPage>
  );
}
