import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatUnitPrice } from "@/components/advice/money";
import { useHeater } from "@/composition/use-heater";
import { useLanguage } from "@/composition/use-language";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import type { Schemas } from "@/domain/api-types";
import { hasPermission } from "@/domain/heater";

export function TariffRow({ tariff }: { tariff: Schemas["TariffValues"] | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const canEdit = hasPermission(useHeater(), "configure");
  const subtitle = tariff
    ? t("advice.tariff.value", {
        price: formatUnitPrice(tariff.pricePerKwh, tariff.currency, language),
      })
    : t(canEdit ? "advice.tariff.unset" : "advice.tariff.unsetViewOnly");
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="bolt" accent="solar" />}
        title={t("advice.tariff.title")}
        subtitle={subtitle}
        onPress={canEdit ? () => navigation.navigate("Tariff") : undefined}
      />
    </ListGroup>
  );
}
