import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LearningCard } from "@/components/advice/learning-card";
import { TipCard } from "@/components/advice/tip-card";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { SectionLabel } from "@/design-system/molecules/list";
import type { Schemas } from "@/domain/api-types";
import { SettingCards } from "@/screens/advice/setting-cards";
import { TariffRow } from "@/screens/advice/tariff-row";
import { TopUpCard } from "@/screens/advice/top-up-card";
import { useEstimateText } from "@/screens/advice/use-estimate-text";
import { useRecommendations } from "@/screens/advice/use-recommendations";
import { QueryContent } from "@/screens/layout/query-content";
import { TabPage } from "@/screens/layout/tab-page";

const SKELETON = (
  <>
    <Skeleton height={340} />
    <Skeleton height={64} />
    <Skeleton height={150} />
  </>
);

export function AdviceScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRecommendations();
  return (
    <TabPage title={t("common.tabs.advice")} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SKELETON}>
        {(advice) => <AdviceContent advice={advice} />}
      </QueryContent>
    </TabPage>
  );
}

function AdviceContent({ advice }: { advice: Schemas["RecommendationList"] }): ReactElement {
  const { t } = useTranslation();
  const currency = advice.tariff?.currency;
  const describeEffect = useEstimateText(currency);
  const setting = advice.items.find((item) => item.kind === "heatSetting");
  const tips = advice.items.filter((item) => item !== setting);
  return (
    <>
      {setting ? (
        <SettingCards setting={setting} currency={currency} />
      ) : (
        <LearningCard
          dayCount={advice.historyDayCount}
          requiredDayCount={advice.requiredDayCount}
        />
      )}
      <TariffRow tariff={advice.tariff} />
      <TopUpCard usualBathL={advice.usualBathL} />
      {tips.length > 0 && <SectionLabel>{t("advice.tips")}</SectionLabel>}
      {tips.map((tip) => (
        <TipCard
          key={tip.id}
          tip={tip}
          savingText={tip.effect ? describeEffect(tip.effect).sentence : undefined}
        />
      ))}
    </>
  );
}
