import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { useForm } from "@/components/common/use-form";
import { useAvailability, useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { type AwayDates, findDateProblems } from "@/domain/away";
import { addLocalDays, getLocalDate } from "@/domain/local-date";
import { AwayEffects } from "@/screens/away/away-effects";
import { PanelStopNotice } from "@/screens/away/panel-stop-notice";
import { useSaveAwayPeriod } from "@/screens/away/use-away-period";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { DateTimeField } from "@/screens/layout/date-time-field";
import { DiscardGuard } from "@/screens/layout/discard-guard";
import { StackPage } from "@/screens/layout/stack-page";

type Props = {
  /** The dates of the scheduled period that the form changes. */
  savedDates?: AwayDates;
  onClose(): void;
};

export function AwayForm({ savedDates, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { rules, timezone } = useHeater();
  const today = getLocalDate(useNow(), timezone);
  const availability = useAvailability();
  const canReachServer = useCanReachServer();
  const showToast = useToast();
  const save = useSaveAwayPeriod();
  const form = useForm<AwayDates>({
    initialValues: savedDates ?? { start: addLocalDays(today, 1), end: addLocalDays(today, 3) },
    validate(dates) {
      const problems = Object.entries(findDateProblems(rules, today, dates));
      return Object.fromEntries(problems.map(([name, code]) => [name, t(`errors.${code}`)]));
    },
    async onSubmit(dates) {
      await save.mutateAsync(dates);
      showToast(t("away.saved"));
      onClose();
    },
  });
  const { start, end } = form.values;

  function changeStart(date: string): void {
    const isAfterReturn = date > end;
    void form.setValues({ start: date, end: isAfterReturn ? date : end });
  }

  const footer = (
    <>
      {!canReachServer && <UnavailableNotice availability={availability} />}
      <ErrorNotice error={form.submitError} />
      <Button
        label={t("away.form.save")}
        isBusy={form.isSubmitting}
        isDisabled={!canReachServer}
        onPress={form.submitForm}
      />
      {savedDates && <Button variant="plain" label={t("away.form.keep")} onPress={onClose} />}
    </>
  );

  return (
    <StackPage title={t("away.title")} footer={footer}>
      <Text color="textSubtle">{t("away.form.intro", { days: rules.maxAwayDays })}</Text>
      <PanelStopNotice />
      {availability === "heaterOffline" && (
        <Notice tone="warning" icon="power-off" message={t("away.form.heaterOffline")} />
      )}
      <DateTimeField
        mode="date"
        label={t("away.form.start")}
        value={start}
        minimumDate={today}
        hint={t(start === today ? "away.form.startTodayHint" : "away.form.startHint")}
        error={form.errors.start}
        onChange={changeStart}
      />
      <DateTimeField
        mode="date"
        label={t("away.form.end")}
        value={end}
        minimumDate={start}
        error={form.errors.end}
        onChange={(date) => void form.setFieldValue("end", date)}
      />
      {form.isValid && <AwayEffects dates={form.values} hasStarted={false} />}
      <DiscardGuard hasChanges={form.dirty && !save.isSuccess} />
    </StackPage>
  );
}
