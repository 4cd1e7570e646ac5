import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FaqRow } from "@/components/support/faq-row";
import { ShortcutTile } from "@/components/support/shortcut-tile";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { TileRow } from "@/design-system/atoms/stack";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { SectionLabel } from "@/design-system/molecules/list";
import { SearchField } from "@/design-system/molecules/search-field";
import { SPACING } from "@/design-system/tokens";
import { useHasLargeText } from "@/design-system/use-compact-layout";
import { searchFaq } from "@/domain/faq-search";
import { QueryContent } from "@/screens/layout/query-content";
import { TabPage } from "@/screens/layout/tab-page";
import { useFaq } from "@/screens/support/use-support-queries";

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const faq = useFaq();
  const [searchText, setSearchText] = useState("");
  const [openId, setOpenId] = useState<string | null>();
  const entries = searchFaq(faq.data ?? [], searchText);
  // A search's only result is open until the user closes it.
  const visibleId = openId === undefined && entries.length === 1 ? entries[0]?.id : openId;

  function changeSearchText(text: string): void {
    setSearchText(text);
    setOpenId(undefined);
  }

  return (
    <TabPage title={t("common.tabs.support")} isScrollable={false}>
      <SearchField
        label={t(hasLargeText ? "support.searchShort" : "support.search")}
        clearLabel={t("support.clearSearch")}
        value={searchText}
        onChange={changeSearchText}
      />
      <FlashList
        data={entries}
        extraData={visibleId}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={searchText.trim() === "" ? <Shortcuts /> : null}
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryContent query={faq} hasCacheNotice={false} skeleton={<Skeleton height={320} />}>
              {() => <NoMatch />}
            </QueryContent>
          </View>
        }
        renderItem={({ item, index }) => {
          const isFirst = entries[index - 1]?.category !== item.category;
          return (
            <>
              {isFirst && (
                <View style={styles.label}>
                  <SectionLabel>{t(`support.faqCategory.${item.category}`)}</SectionLabel>
                </View>
              )}
              <FaqRow
                entry={item}
                isFirst={isFirst}
                isLast={entries[index + 1]?.category !== item.category}
                isOpen={item.id === visibleId}
                onToggle={() => setOpenId(item.id === visibleId ? null : item.id)}
              />
            </>
          );
        }}
      />
    </TabPage>
  );
}

function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TileRow>
      <ShortcutTile
        icon="menu-book"
        accent="tank"
        label={t("support.manual.title")}
        onPress={() => navigation.navigate("Manual")}
      />
      <ShortcutTile
        icon="mail"
        accent="bath"
        label={t("support.contact.title")}
        onPress={() => navigation.navigate("Contact")}
      />
    </TileRow>
  );
}

function NoMatch(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search-off"
      accent="bath"
      title={t("support.noMatch.title")}
      message={t("support.noMatch.message")}
    >
      <Button label={t("support.contact.title")} onPress={() => navigation.navigate("Contact")} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.gutter },
  label: { paddingTop: 8, paddingBottom: SPACING.gap },
  empty: { paddingTop: SPACING.gap },
});
