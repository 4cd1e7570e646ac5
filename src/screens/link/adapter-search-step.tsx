import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ErrorNotice } from "@/components/common/error-notice";
import { AdapterIllustration } from "@/components/link/adapter-illustration";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import { usePalette } from "@/design-system/theme";
import { formatAdapterId } from "@/domain/input-rules";
import { type LinkStep, LinkStepPage } from "@/screens/link/link-step-page";

const POLL_INTERVAL_MS = 2000;
const SEARCH_TIMEOUT_MS = 180_000;

type Props = { adapterId: string; onStepChange(step: LinkStep): void };

export function AdapterSearchStep({ adapterId, onStepChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { api } = useContainer();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  // The key is unique to this search, so that an earlier answer is never reused.
  const { data, error } = useQuery({
    queryKey: ["pairing", adapterId, useId()],
    queryFn: () => api.get("/adapters/{adapter_id}/pairing", { path: { adapter_id: adapterId } }),
    enabled: !hasTimedOut,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  useEffect(() => {
    if (data?.state === "ready") onStepChange("name");
  }, [data, onStepChange]);

  const labelText = formatAdapterId(adapterId);
  const changeIdButton = (
    <Button
      variant="secondary"
      label={t("link.search.changeId")}
      onPress={() => onStepChange("id")}
    />
  );

  if (data?.state === "alreadyLinked") {
    return (
      <LinkStepPage
        step="search"
        title={t("link.search.linkedTitle")}
        message={t("errors.adapterAlreadyLinked")}
        footer={changeIdButton}
      >
        <AdapterIllustration highlight="label" accent="solar" labelText={labelText} />
      </LinkStepPage>
    );
  }
  if (hasTimedOut) {
    return (
      <LinkStepPage
        step="search"
        title={t("link.search.timeoutTitle")}
        message={t("link.search.timeout")}
        footer={
          <>
            <Button label={t("common.retry")} onPress={() => setHasTimedOut(false)} />
            {changeIdButton}
          </>
        }
      >
        <AdapterIllustration highlight="button" accent="solar" labelText={labelText} />
      </LinkStepPage>
    );
  }
  return (
    <LinkStepPage step="search" footer={changeIdButton}>
      <AdapterIllustration highlight="wifi" labelText={labelText} />
      <ListGroup>
        <ListRow
          leading={<ActivityIndicator aria-hidden color={palette.edge.bath} />}
          title={t("link.search.waiting", { adapterId: labelText })}
        />
      </ListGroup>
      <ErrorNotice error={error} />
    </LinkStepPage>
  );
}
