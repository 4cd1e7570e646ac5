import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CurrencyPicker } from "@/components/advice/currency-picker";
import { formatUnitPrice } from "@/components/advice/money";
import { ErrorNotice } from "@/components/common/error-notice";
import { FormField } from "@/components/common/form-field";
import { useForm } from "@/components/common/use-form";
import { useLanguage } from "@/composition/use-language";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { useToast } from "@/design-system/molecules/toast";
import type { Schemas } from "@/domain/api-types";
import { checkRequired, parseDecimal } from "@/domain/input-rules";
import { useSaveTariff, useTariff } from "@/screens/advice/use-tariff";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";

type Values = { pricePerKwh: string; currency: Schemas["Currency"] };

export function TariffScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackPage title={t("advice.tariff.title")}>
      <QueryContent query={useTariff()} skeleton={<Skeleton height={360} />}>
        {(response) => <TariffForm {...response} />}
      </QueryContent>
    </StackPage>
  );
}

function TariffForm(props: Schemas["TariffResponse"]): ReactElement {
  const { tariff, suggestedCurrency, limits } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const showToast = useToast();
  const save = useSaveTariff();
  const removal = useSaveTariff();

  function findPriceError({ pricePerKwh, currency }: Values): string | undefined {
    const price = parseDecimal(pricePerKwh);
    const limit = limits.find((item) => item.currency === currency);
    if (price === null) return t("common.input.numberFormat");
    if (limit && price < limit.minPricePerKwh) return t("advice.tariff.tooLow");
    if (limit && price > limit.maxPricePerKwh) {
      const max = formatUnitPrice(limit.maxPricePerKwh, currency, language);
      return t("advice.tariff.tooHigh", { max });
    }
    return undefined;
  }

  function closeWithToast(message: string): void {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useForm<Values>({
    initialValues: {
      pricePerKwh: tariff ? String(tariff.pricePerKwh) : "",
      currency: tariff?.currency ?? suggestedCurrency,
    },
    rules: { pricePerKwh: checkRequired },
    validate(values) {
      const error = findPriceError(values);
      return error ? { pricePerKwh: error } : {};
    },
    async onSubmit({ pricePerKwh, currency }) {
      await save.mutateAsync({ pricePerKwh: Number(parseDecimal(pricePerKwh)), currency });
      closeWithToast(t("common.saved"));
    },
  });

  return (
    <>
      <Text color="textSubtle">{t("advice.tariff.intro")}</Text>
      <FormField
        form={form}
        name="pricePerKwh"
        label={t("advice.tariff.price", { currency: form.values.currency })}
        inputMode="decimal"
      />
      <CurrencyPicker
        currencies={limits.map((limit) => limit.currency)}
        value={form.values.currency}
        onChange={(currency) => void form.setFieldValue("currency", currency)}
      />
      <ErrorNotice error={form.submitError ?? removal.error} />
      <Button label={t("common.save")} isBusy={form.isSubmitting} onPress={form.submitForm} />
      {tariff && (
        <Button
          variant="plain"
          label={t("advice.tariff.remove")}
          isBusy={removal.isPending}
          isDisabled={form.isSubmitting}
          onPress={() =>
            removal.mutate(null, { onSuccess: () => closeWithToast(t("advice.tariff.removed")) })
          }
        />
      )}
    </>
  );
}
