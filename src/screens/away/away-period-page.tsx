import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AwayCalendarCard } from "@/components/away/away-calendar-card";
import { describeCommandFailure, describeError } from "@/components/common/error-message";
import { ErrorNotice } from "@/components/common/error-notice";
import { useFormatter } from "@/composition/use-formatter";
import { useAvailability, useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { type AwayPeriod, type AwayPhase, hasAwayFailed } from "@/domain/away";
import { getLocalDate } from "@/domain/local-date";
import { AwayEffects } from "@/screens/away/away-effects";
import {
  useAwayPeriod,
  useCancelAwayPeriod,
  useRetryAwayPeriod,
} from "@/screens/away/use-away-period";
import { useAwayPhase } from "@/screens/away/use-away-phase";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { ConfirmModal } from "@/screens/layout/confirm-modal";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";

type Props = { period: AwayPeriod; onEdit(): void };

export function AwayPeriodPage({ period, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { canOperate, timezone } = useHeater();
  const query = useAwayPeriod();
  const formatter = useFormatter();
  const now = useNow();
  const today = getLocalDate(now, timezone);
  const isStale = useAvailability() !== "live";
  const { phase, title } = useAwayPhase(period);
  const footer = canOperate ? (
    <AwayActions period={period} phase={phase} onEdit={onEdit} />
  ) : (
    <Notice icon="visibility" message={t("home.viewOnly")} />
  );
  return (
    <StackPage title={t("away.title")} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={null}>
        {() => <AwayCalendarCard {...{ title, period, today, formatter, isStale }} />}
      </QueryContent>
      <PhaseNotice period={period} phase={phase} />
      {!period.isCancelled && now < new Date(period.resumesAt) && (
        <AwayEffects dates={period} hasStarted={today >= period.start} />
      )}
    </StackPage>
  );
}

function PhaseNotice(props: { period: AwayPeriod; phase: AwayPhase }): ReactElement | null {
  const { period, phase } = props;
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const now = useNow();
  switch (phase) {
    case "stopped":
      return null;
    case "scheduled":
      return (
        <Notice
          icon="event"
          message={t("away.notice.scheduled", { moment: formatMoment(period.stopsAt, now) })}
        />
      );
    case "stopping":
    case "resuming":
      return <Notice icon="hourglass-top" message={t("command.waiting")} />;
    case "stopWaiting":
    case "resumeWaiting":
      return <Notice tone="warning" icon="power-off" message={t(`away.notice.${phase}`)} />;
    case "stopFailed":
    case "resumeFailed": {
      const { command } = period;
      const message = command ? describeCommandFailure(t, command) : t("errors.notSupported");
      return <Notice tone="error" message={message} />;
    }
    case "notStopped":
      return <Notice tone="warning" message={t("away.notice.notStopped")} />;
    case "resumed":
      return <Notice icon="schedule" message={t("away.notice.resumed")} />;
  }
}

function AwayActions({ period, phase, onEdit }: Props & { phase: AwayPhase }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const canReachServer = useCanReachServer();
  const cancellation = useCancelAwayPeriod();
  const retry = useRetryAwayPeriod();
  const [isConfirming, setIsConfirming] = useState(false);
  const isScheduled = phase === "scheduled";
  const hasFailed = hasAwayFailed(phase);

  // The page can close before the request settles, so the outcome is a toast.
  function cancelPeriod(): void {
    cancellation.mutateAsync().then(
      () => showToast(t("away.cancelled")),
      (error) => showToast(describeError(t, error), "error"),
    );
  }

  return (
    <>
      <ErrorNotice error={retry.error} />
      {hasFailed && (
        <Button
          label={t("common.retry")}
          isBusy={retry.isPending}
          isDisabled={!canReachServer}
          onPress={retry.mutate}
        />
      )}
      {isScheduled && (
        <Button label={t("away.edit")} isDisabled={!canReachServer} onPress={onEdit} />
      )}
      {!period.isCancelled && (
        <Button
          variant={isScheduled || hasFailed ? "secondary" : "primary"}
          label={t(phase === "resumed" ? "away.finish" : "away.cancel")}
          isBusy={cancellation.isPending}
          isDisabled={!canReachServer}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmModal
          title={t("away.confirm.title")}
          message={t(isScheduled ? "away.confirm.scheduled" : "away.confirm.started")}
          confirmLabel={t("away.confirm.submit")}
          cancelLabel={t("away.confirm.keep")}
          onConfirm={cancelPeriod}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
