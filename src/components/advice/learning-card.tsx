import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Level } from "@/design-system/atoms/level";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { EmptyState } from "@/design-system/molecules/empty-state";

type Props = { dayCount: number; requiredDayCount: number };

/** Progress toward the history that advice needs. */
export function LearningCard({ dayCount, requiredDayCount }: Props): ReactElement {
  const { t } = useTranslation();
  const dayNumbers = Array.from({ length: requiredDayCount }, (_, index) => index + 1);
  const progress = t("advice.learning.progress", { count: dayCount, required: requiredDayCount });
  return (
    <EmptyState
      icon="tips-and-updates"
      accent="saving"
      title={t("advice.learning.title")}
      message={t("advice.learning.message", { count: requiredDayCount - dayCount })}
    >
      <Column
        accessible
        role="progressbar"
        aria-label={progress}
        aria-valuemin={0}
        aria-valuemax={requiredDayCount}
        aria-valuenow={dayCount}
      >
        <Row gap={5}>
          {dayNumbers.map((dayNumber) => (
            <Level
              key={dayNumber}
              accent="saving"
              ratio={dayNumber <= dayCount ? 1 : null}
              style={styles.day}
            />
          ))}
        </Row>
        <Text variant="reading" color="textSubtle" isCentered>
          {progress}
        </Text>
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, height: 44, padding: 0, borderRadius: 10 },
});
