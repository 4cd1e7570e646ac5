import type { ReactElement } from "react";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";

/** One effect of a destructive action. */
export function Consequence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap={12}>
      <IconTile name={icon} />
      <Text style={{ flex: 1 }}>{text}</Text>
    </Row>
  );
}
