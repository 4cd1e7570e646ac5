import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useContainer } from "@/composition/use-container";
import { IconTile } from "@/design-system/atoms/icon";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import type { Schemas } from "@/domain/api-types";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";
import { TicketForm } from "@/screens/support/ticket-form";
import { TicketHistory } from "@/screens/support/ticket-history";
import { useSupportContacts } from "@/screens/support/use-support-queries";

type Props = StaticScreenProps<{ faultTitle: string } | undefined>;

export function ContactScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useContainer();
  const contacts = useSupportContacts();
  return (
    <StackPage
      title={t("support.contact.title")}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ["support"] })}
    >
      <QueryContent query={contacts} skeleton={<Skeleton height={420} />}>
        {(details) => (
          <>
            {details.email === null ? (
              <Notice message={t("errors.supportUnavailable")} />
            ) : (
              <TicketForm
                maxLength={details.maxMessageLength}
                faultTitle={route.params?.faultTitle}
              />
            )}
            <TicketHistory />
            <AfterSalesContacts {...details} />
          </>
        )}
      </QueryContent>
    </StackPage>
  );
}

function AfterSalesContacts({
  email,
  phone,
  hours,
  url,
}: Schemas["SupportContacts"]): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  if (!(email || phone || url)) return null;
  const openLink = (link: string): Promise<unknown> =>
    Linking.openURL(link).catch(() => showToast(t("support.contact.cannotOpen"), "error"));
  return (
    <>
      <SectionLabel>{t("support.contact.afterSales")}</SectionLabel>
      <ListGroup>
        {phone && (
          <ListRow
            leading={<IconTile name="call" />}
            title={phone}
            subtitle={hours ?? undefined}
            onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, "")}`)}
          />
        )}
        {email && (
          <ListRow
            leading={<IconTile name="mail" />}
            title={email}
            onPress={() => openLink(`mailto:${email}`)}
          />
        )}
        {url && (
          <ListRow
            leading={<IconTile name="language" />}
            title={url}
            onPress={() => openLink(url)}
          />
        )}
      </ListGroup>
    </>
  );
}
