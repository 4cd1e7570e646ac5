import type { ReactElement } from "react";
import { Card } from "@/design-system/atoms/card";
import { Text } from "@/design-system/atoms/text";
import { SectionLabel } from "@/design-system/molecules/list";
import { useDevItems } from "./controls";

type Mail = { recipient: string; subject: string; text: string };

export function MailSection(): ReactElement {
  const newestMails = useDevItems<Mail>("/mail").slice(-5).reverse();
  return (
    <>
      <SectionLabel>Mail</SectionLabel>
      {newestMails.length === 0 && <Text color="textSubtle">Nothing has been sent.</Text>}
      {newestMails.map((mail) => (
        <Card key={mail.recipient + mail.text}>
          <Text variant="strong">{`${mail.recipient}: ${mail.subject}`}</Text>
          <Text selectable>{mail.text}</Text>
        </Card>
      ))}
    </>
  );
}
