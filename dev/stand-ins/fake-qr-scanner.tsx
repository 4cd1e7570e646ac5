import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/design-system/atoms/button";
import { Card } from "@/design-system/atoms/card";
import { Text } from "@/design-system/atoms/text";
import type { QrScannerProps } from "@/domain/ports";
import { type DevAdapter, listDevItems } from "../dev-server";

export function FakeQrScanner({ onScan }: QrScannerProps): ReactElement {
  const { data: adapters } = useQuery({
    queryKey: ["dev", "adapters"],
    queryFn: () => listDevItems<DevAdapter>("/adapters"),
    staleTime: 0,
  });
  const spare = adapters?.findLast((adapter) => adapter.heaterName === null);
  return (
    <Card style={[StyleSheet.absoluteFill, { justifyContent: "center" }]}>
      <Text variant="label" color="textSubtle" isCentered>
        Simulated camera
      </Text>
      {spare && (
        <Button
          variant="secondary"
          label="Point at the spare adapter"
          onPress={() => onScan(spare.adapterId)}
        />
      )}
      <Button
        variant="secondary"
        label="Point at another code"
        onPress={() => onScan("Not an ID")}
      />
    </Card>
  );
}
