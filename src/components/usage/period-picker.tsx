import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/design-system/atoms/button";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { SegmentedControl } from "@/design-system/molecules/segmented-control";
import { PERIOD_KINDS, type PeriodKind } from "@/domain/usage-period";

type Props = {
  kind: PeriodKind;
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onChangeKind(kind: PeriodKind): void;
  onShift(count: number): void;
};

export function PeriodPicker({ kind, onShift, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={4} style={{ marginBottom: -6 }}>
      <SegmentedControl
        label={t("usage.period")}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`usage.kind.${value}`) }))}
        value={kind}
        onChange={props.onChangeKind}
      />
      <Row gap={0} isSpread>
        <IconButton
          icon="chevron-left"
          label={t(`usage.previous.${kind}`)}
          hasSurface={false}
          isDisabled={!props.hasPrevious}
          onPress={() => onShift(-1)}
        />
        <Text role="heading" aria-live="polite" variant="strong" isCentered>
          {props.title}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t(`usage.next.${kind}`)}
          hasSurface={false}
          isDisabled={!props.hasNext}
          onPress={() => onShift(1)}
        />
      </Row>
    </Column>
  );
}
