import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "@/components/common/use-form";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Notice } from "@/design-system/molecules/notice";
import { coversDate } from "@/domain/away";
import { getLocalDate } from "@/domain/local-date";
import {
  calculateFillStart,
  mayBeLate,
  predictReadyAt,
  type ReservationValues,
} from "@/domain/reservations";
import { useAwayPeriod } from "@/screens/away/use-away-period";
import { DateTimeField } from "@/screens/layout/date-time-field";
import { useReservations } from "@/screens/reservations/use-reservations";

type Props = { form: Form<ReservationValues>; reservationId: string | undefined };

export function ReadyTimeField({ form, reservationId }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMoment, formatTime } = useFormatter();
  const { rules, timezone } = useHeater();
  const now = useNow();
  const awayPeriod = useAwayPeriod().data;
  const saved = useReservations().data?.find(({ id }) => id === reservationId);
  const readyAt = predictReadyAt(
    form.values.readyAt,
    timezone,
    now,
    saved?.lastSentReadyAt ?? null,
  );
  const isPaused = awayPeriod ? coversDate(awayPeriod, getLocalDate(readyAt, timezone)) : false;

  function describeTiming(): string {
    if (isPaused) return t("reservations.form.pausedHint");
    const start = calculateFillStart(rules, readyAt, form.values.level);
    if (start <= now) return t("reservations.form.readyNowHint");
    const moment = formatMoment(readyAt, now);
    return t("reservations.form.readyHint", { moment, start: formatTime(start) });
  }

  return (
    <>
      <DateTimeField
        mode="time"
        label={t("reservations.form.readyAt")}
        value={form.values.readyAt}
        minuteInterval={rules.reservationStepMinutes}
        hint={describeTiming()}
        error={form.errors.readyAt}
        onChange={(time) => void form.setFieldValue("readyAt", time)}
      />
      {!isPaused && mayBeLate(rules, readyAt, now) && (
        <Notice
          tone="warning"
          message={t("reservations.form.late", { minutes: rules.lateReservationWarningMinutes })}
        />
      )}
    </>
  );
}
