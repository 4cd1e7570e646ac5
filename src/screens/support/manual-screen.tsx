import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { useLanguage } from "@/composition/use-language";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { SegmentedControl } from "@/design-system/molecules/segmented-control";
import { useThemeName } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";
import { ApiError } from "@/domain/api-error";
import type { Schemas } from "@/domain/api-types";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";

type Manual = Schemas["ManualResponse"];

const PAGE_SKELETON = <Skeleton height={520} />;

export function ManualScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const heater = useHeater();
  const language = useLanguage();
  const [selectedKind, setSelectedKind] = useState<Manual["kind"]>("model");
  const manuals = useQuery({
    queryKey: getHeaterQueryKey(heater.id, "manuals", language),
    queryFn: () =>
      api.get("/heaters/{heater_id}/manuals", {
        path: { heater_id: heater.id },
        query: { language },
      }),
    meta: { isPersisted: true },
  });

  return (
    <StackPage title={t("support.manual.title")} isScrollable={false}>
      <QueryContent query={manuals} hasCacheNotice={false} skeleton={PAGE_SKELETON}>
        {({ items }) => {
          const manual = items.find(({ kind }) => kind === selectedKind) ?? items[0];
          return (
            <>
              {items.length > 1 && (
                <SegmentedControl
                  label={t("support.manual.title")}
                  options={items.map(({ kind }) => ({
                    value: kind,
                    label: t(`support.manual.${kind}`),
                  }))}
                  value={selectedKind}
                  onChange={setSelectedKind}
                />
              )}
              {manual && <ManualDocument key={manual.checksum} manual={manual} />}
            </>
          );
        }}
      </QueryContent>
    </StackPage>
  );
}

function ManualDocument({ manual }: { manual: Manual }): ReactElement {
  const { t } = useTranslation();
  const { services, sessionStore } = useContainer();
  const heater = useHeater();
  const language = useLanguage();
  const isDark = useThemeName() === "dark";
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const reportViewerFailure = useCallback(() => setHasViewerFailed(true), []);
  const document = useQuery({
    queryKey: ["support", "document", manual.checksum],
    queryFn: () =>
      services.documents
        .openDocument({
          url: `${services.apiUrl}/heaters/${heater.id}/manuals/${manual.kind}?language=${language}`,
          token: sessionStore.getState().token ?? "",
          fileName: `${manual.checksum}.${manual.format}`,
        })
        .catch((error) => Promise.reject(new ApiError("unreachable", String(error)))),
  });
  const Viewer = services.documents.viewers[manual.format];

  if (hasViewerFailed) {
    return (
      <EmptyState
        icon="broken-image"
        title={t("common.loadFailed")}
        message={t("support.manual.unreadable")}
      >
        <Button
          variant="secondary"
          label={t("common.retry")}
          onPress={() => setHasViewerFailed(false)}
        />
      </EmptyState>
    );
  }
  return (
    <QueryContent query={document} hasCacheNotice={false} skeleton={PAGE_SKELETON}>
      {(uri) => (
        <View style={styles.document}>
          <Viewer
            uri={uri}
            title={t(`support.manual.${manual.kind}`)}
            isDark={isDark}
            onError={reportViewerFailure}
          />
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  document: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
