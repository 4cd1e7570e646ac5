import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/design-system/atoms/button";
import { Row } from "@/design-system/atoms/stack";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListRow } from "@/design-system/molecules/list";
import { listDevItems } from "../dev-server";

export function useDevItems<Item>(path: string): Item[] {
  const { data } = useQuery({
    queryKey: ["dev", path],
    queryFn: () => listDevItems<Item>(path),
    staleTime: 0,
    refetchInterval: 500,
  });
  return data ?? [];
}

export function ActionChips({ actions }: { actions: Record<string, () => unknown> }): ReactElement {
  return (
    <Row gap={8} style={{ flexWrap: "wrap" }}>
      {Object.entries(actions).map(([label, runAction]) => (
        <Button key={label} variant="secondary" isCompact label={label} onPress={runAction} />
      ))}
    </Row>
  );
}

type ToggleRowProps = { label: string; isOn: boolean; onChange(isOn: boolean): void };

export function ToggleRow(props: ToggleRowProps): ReactElement {
  return <ListRow title={props.label} trailing={<Toggle {...props} />} />;
}
