import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useNow } from "@/composition/use-now";
import { Button } from "@/design-system/atoms/button";
import { Card } from "@/design-system/atoms/card";
import { Icon } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { SectionLabel } from "@/design-system/molecules/list";
import { usePalette } from "@/design-system/theme";
import type { Schemas } from "@/domain/api-types";
import { TICKETS_KEY, useTickets } from "@/screens/support/use-support-queries";

export function TicketHistory(): ReactElement | null {
  const { t } = useTranslation();
  const { data: tickets = [], error } = useTickets();
  if (tickets.length === 0 && error === null) return null;
  return (
    <>
      <SectionLabel>{t("support.contact.history")}</SectionLabel>
      <ErrorNotice error={error} />
      {tickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </>
  );
}

function TicketCard({ ticket }: { ticket: Schemas["TicketResponse"] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { api, queryClient } = useContainer();
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  const retry = useMutation({
    mutationFn: () =>
      api.post("/support/tickets/{ticket_id}/retry", { path: { ticket_id: ticket.id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TICKETS_KEY }),
  });
  const icon = (
    {
      pending: { name: "schedule", color: palette.textSubtle },
      sent: { name: "check-circle", color: palette.edge.saving },
      failed: { name: "error", color: palette.error },
    } as const
  )[ticket.status];

  return (
    <Card style={{ gap: 6 }}>
      <Row isSpread>
        <Text variant="strong">{t(`support.ticketCategory.${ticket.category}`)}</Text>
        <Text variant="reading" color="textSubtle">
          {formatDayAndTime(ticket.createdAt, now)}
        </Text>
      </Row>
      <Text color="textSubtle" selectable>
        {ticket.message}
      </Text>
      <Row gap={6} role="status">
        <Icon {...icon} size={18} />
        <Text variant="captionStrong">{t(`support.ticketStatus.${ticket.status}`)}</Text>
      </Row>
      <ErrorNotice error={retry.error} />
      {ticket.status === "failed" && (
        <Button
          variant="secondary"
          isCompact
          label={t("support.contact.sendAgain")}
          isBusy={retry.isPending}
          onPress={retry.mutate}
        />
      )}
    </Card>
  );
}
