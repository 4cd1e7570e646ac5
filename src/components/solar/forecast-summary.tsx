import type { ReactElement } from "react";
import type { ForecastView } from "@/components/solar/forecast-view";
import { Icon } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { usePalette } from "@/design-system/theme";

export function ForecastSummary({ view }: { view: ForecastView }): ReactElement {
  const palette = usePalette();
  return (
    <>
      {view.headline !== undefined && (
        <Column gap={3}>
          <Text variant="strong">{view.headline}</Text>
          {view.detail !== undefined && (
            <Text variant="reading" color="textSubtle">
              {view.detail}
            </Text>
          )}
        </Column>
      )}
      {view.notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      {(view.confirmation ?? view.footnote) !== undefined && (
        <Column gap={4}>
          {view.confirmation !== undefined && (
            <Row gap={6}>
              <Icon name="check-circle" size={16} color={palette.edge.saving} />
              <Text variant="caption">{view.confirmation}</Text>
            </Row>
          )}
          {view.footnote !== undefined && (
            <Row gap={6}>
              <Icon name="update" size={16} color={palette.textSubtle} />
              <Text variant="caption" color="textSubtle">
                {view.footnote}
              </Text>
            </Row>
          )}
        </Column>
      )}
    </>
  );
}
