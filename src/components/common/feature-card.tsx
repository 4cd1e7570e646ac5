import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Card } from "@/design-system/atoms/card";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import type { Accent } from "@/design-system/tokens";

type Props = PropsWithChildren<{
  icon: IconName;
  accent: Accent;
  title: string;
  summary: string;
  /** Usually a toggle; absent for someone who may not change the feature. */
  control?: ReactNode;
}>;

/** A feature that can be turned on, with its details below. */
export function FeatureCard({
  icon,
  accent,
  title,
  summary,
  control,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile name={icon} accent={accent} />
        <Column gap={1} style={{ flex: 1 }}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="reading" color="textSubtle">
            {summary}
          </Text>
        </Column>
        {control}
      </Row>
      {children}
    </Card>
  );
}
