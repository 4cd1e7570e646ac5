import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BathSettingsFields } from "@/components/bath/bath-settings-fields";
import { ErrorNotice } from "@/components/common/error-notice";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { useForm } from "@/components/common/use-form";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { usePreferences } from "@/composition/use-stores";
import { Button, IconButton } from "@/design-system/atoms/button";
import { Card } from "@/design-system/atoms/card";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { resolveBathSettings } from "@/domain/bath";
import {
  extractValues,
  isOnStep,
  type Reservation,
  type ReservationValues,
} from "@/domain/reservations";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { ConfirmModal } from "@/screens/layout/confirm-modal";
import { DiscardGuard } from "@/screens/layout/discard-guard";
import { StackPage } from "@/screens/layout/stack-page";
import { ReadyTimeField } from "@/screens/reservations/ready-time-field";
import { ScaldConfirmation, useScaldTempC } from "@/screens/reservations/scald-confirmation";
import { useDeleteReservation, useSaveReservation } from "@/screens/reservations/use-reservations";

const NEW_RESERVATION = { readyAt: "21:00", repeatDaily: false, enabled: true };

type Props = StaticScreenProps<{ reservation?: Reservation }>;

export function ReservationFormScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { reservation } = route.params;
  const title = t(reservation ? "reservations.form.editTitle" : "reservations.form.addTitle");
  if (useHeater().canOperate) return <ReservationForm title={title} reservation={reservation} />;
  return (
    <StackPage title={title}>
      <Notice icon="visibility" message={t("home.viewOnly")} />
    </StackPage>
  );
}

function ReservationForm(props: { title: string; reservation?: Reservation }): ReactElement {
  const { title, reservation } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const availability = useAvailability();
  const canReachServer = useCanReachServer();
  const lastBath = usePreferences((preferences) => preferences.lastBath);
  const save = useSaveReservation(reservation?.id);
  const deletion = useDeleteReservation();
  const [question, setQuestion] = useState<"scald" | "deletion" | null>(null);
  const form = useForm<ReservationValues>({
    initialValues: reservation ? extractValues(reservation) : { ...NEW_RESERVATION, ...lastBath },
    validate: ({ readyAt }) =>
      isOnStep(heater.rules, readyAt) ? {} : { readyAt: t("errors.reservationTimeOffStep") },
    onSubmit: (values) => save.mutateAsync({ ...values, enabled: true }),
  });
  const { values } = form;
  const panelTempC = useStatusValue((status) => resolveBathSettings(heater, status, values).tempC);
  const scaldTempC = useScaldTempC(values);
  const isFinished = save.isSuccess || deletion.isSuccess;
  const closeQuestion = (): void => setQuestion(null);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const deleteButton = reservation && (
    <IconButton
      icon="delete-outline"
      label={t("reservations.form.delete")}
      isDisabled={!canReachServer || deletion.isPending || form.isSubmitting}
      onPress={() => setQuestion("deletion")}
    />
  );
  const footer = (
    <>
      {!canReachServer && <UnavailableNotice availability={availability} />}
      <ErrorNotice error={form.submitError ?? deletion.error} />
      <Button
        label={t(values.enabled ? "reservations.form.save" : "reservations.form.saveAndEnable")}
        isBusy={form.isSubmitting || isFinished}
        isDisabled={!canReachServer || deletion.isPending}
        onPress={scaldTempC === null ? form.submitForm : () => setQuestion("scald")}
      />
    </>
  );

  return (
    <StackPage title={title} action={deleteButton} footer={footer}>
      <ReadyTimeField form={form} reservationId={reservation?.id} />
      <Card>
        <BathSettingsFields
          heater={heater}
          choice={values}
          panelTempC={panelTempC}
          onChange={(choice) => void form.setValues({ ...values, ...choice })}
        />
      </Card>
      <ListGroup>
        <ListRow
          title={t("reservations.form.repeat")}
          subtitle={t(`reservations.form.${values.repeatDaily ? "repeatOn" : "repeatOff"}`)}
          trailing={
            <Toggle
              label={t("reservations.form.repeat")}
              isOn={values.repeatDaily}
              onChange={(isOn) => void form.setFieldValue("repeatDaily", isOn)}
            />
          }
        />
      </ListGroup>
      <Notice icon="bathtub" message={t("reservations.form.plugReminder")} />
      <DiscardGuard hasChanges={form.dirty && !isFinished} />
      {question === "scald" && scaldTempC !== null && (
        <ScaldConfirmation tempC={scaldTempC} onConfirm={form.submitForm} onClose={closeQuestion} />
      )}
      {question === "deletion" && reservation && (
        <ConfirmModal
          isDestructive
          title={t("reservations.deletion.title", { time: reservation.readyAt })}
          message={t("reservations.deletion.message")}
          confirmLabel={t("reservations.deletion.confirm")}
          onConfirm={() => deletion.mutate(reservation.id)}
          onClose={closeQuestion}
        />
      )}
    </StackPage>
  );
}
