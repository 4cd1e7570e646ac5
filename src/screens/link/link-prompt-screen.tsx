import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdapterIllustration, ILLUSTRATION_HEIGHT } from "@/components/link/adapter-illustration";
import { useHeaterList } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { QueryContent } from "@/screens/layout/query-content";
import { TabPage } from "@/screens/layout/tab-page";

export function LinkPromptScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useSession((state) => state.user?.displayName ?? "");
  const heaters = useHeaterList();
  const footer = heaters.data && (
    <>
      <Button
        icon="add-link"
        label={t("link.prompt.start")}
        onPress={() => navigation.navigate("LinkHeater")}
      />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t("household.accept.open")}
        onPress={() => navigation.navigate("AcceptInvitation")}
      />
    </>
  );

  return (
    <TabPage
      title={t("link.prompt.title", { name })}
      isAboveTabBar={false}
      onRefresh={heaters.refetch}
      footer={footer}
    >
      <QueryContent query={heaters} skeleton={<Skeleton height={ILLUSTRATION_HEIGHT} />}>
        {() => (
          <>
            <AdapterIllustration highlight="none" accent="tank" />
            <Text role="heading" variant="heading" style={{ marginTop: 8 }}>
              {t("link.prompt.heading")}
            </Text>
            <Text color="textSubtle">{t("link.prompt.message")}</Text>
          </>
        )}
      </QueryContent>
    </TabPage>
  );
}
