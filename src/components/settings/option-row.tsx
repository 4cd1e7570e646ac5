import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Touchable } from "@/design-system/atoms/touchable";
import { ListRow } from "@/design-system/molecules/list";
import { usePalette } from "@/design-system/theme";

type Props = {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  isSelected: boolean;
  isBusy?: boolean;
  onSelect(): void;
};

/** One of a list of options, of which one is selected. */
export function OptionRow({ isSelected, isBusy, onSelect, ...rowProps }: Props): ReactElement {
  const color = usePalette().edge.saving;
  const checkMark = isSelected ? <Icon name="check-circle" color={color} /> : null;
  return (
    <Touchable role="radio" aria-checked={isSelected} aria-busy={isBusy} onPress={() => onSelect()}>
      <ListRow
        {...rowProps}
        trailing={isBusy ? <ActivityIndicator aria-hidden color={color} /> : checkMark}
      />
    </Touchable>
  );
}
