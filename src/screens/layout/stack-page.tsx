import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/design-system/atoms/button";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Page, type PageProps } from "@/design-system/molecules/page";

type Props = Omit<PageProps, "header" | "isAboveTabBar"> & { title: string; action?: ReactNode };

/** A pushed screen, with a back button. */
export function StackPage({ title, action, ...pageProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <Row>
      <IconButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
      <Text role="heading" variant="heading" style={{ flex: 1 }}>
        {title}
      </Text>
      {action}
    </Row>
  );
  return <Page header={header} {...pageProps} />;
}
