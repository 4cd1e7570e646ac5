import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/design-system/atoms/card";
import { Icon } from "@/design-system/atoms/icon";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textSubtle" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderTopColor: palette.divider }}>
          {row}
        </View>
      ))}
    </Card>
  );
}

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow(props: ListRowProps): ReactElement {
  const palette = usePalette();
  const { onPress } = props;
  const chevron = onPress && <Icon name="chevron-right" color={palette.textSubtle} />;
  const content = (
    <>
      {props.leading}
      <Column gap={1} style={styles.text}>
        <Text variant="strong" color={props.isDestructive ? "error" : "textPrimary"}>
          {props.title}
        </Text>
        {props.subtitle !== undefined && (
          <Text variant="caption" color="textSubtle">
            {props.subtitle}
          </Text>
        )}
      </Column>
      {props.trailing === undefined ? chevron : props.trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={props.isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: 10, paddingHorizontal: 2 },
  group: { paddingVertical: 2, gap: 0 },
  row: { minHeight: 60, paddingVertical: 8, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
