import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/design-system/atoms/button";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Page, type PageProps } from "@/design-system/molecules/page";

const HEADER_HEIGHT = 52;

type Props = Omit<PageProps, "header"> & { title: string | ReactElement; action?: ReactNode };

/** A top-level screen, with a large title and the way to Settings. */
export function TabPage({ title, action, ...pageProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <Row gap={8} style={styles.header}>
      <View style={styles.title}>
        {typeof title === "string" ? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <Row gap={8} style={styles.actions}>
        {action}
        <IconButton
          icon="settings"
          label={t("common.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
    </Row>
  );
  return <Page header={header} isAboveTabBar {...pageProps} />;
}

const styles = StyleSheet.create({
  // The buttons keep their position when the title is taller than one row.
  header: { alignItems: "flex-start" },
  title: { flex: 1, minHeight: HEADER_HEIGHT, justifyContent: "center" },
  actions: { minHeight: HEADER_HEIGHT },
});
