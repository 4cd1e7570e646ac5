import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/design-system/atoms/card";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import type { Accent } from "@/design-system/tokens";

type Props = PropsWithChildren<{ icon: IconName; accent?: Accent; title: string; message: string }>;

/** Says what will appear or what went wrong; `children` hold the next action. */
export function EmptyState({ icon, accent, title, message, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Column style={styles.summary}>
        <IconTile name={icon} accent={accent} size={64} />
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textSubtle" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 32 },
  summary: { alignItems: "center", paddingHorizontal: 8, paddingBottom: 14 },
});
