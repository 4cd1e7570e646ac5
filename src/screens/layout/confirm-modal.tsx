import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Button } from "@/design-system/atoms/button";
import { Column } from "@/design-system/atoms/stack";
import { Sheet } from "@/design-system/molecules/sheet";

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called for either answer. */
  onClose(): void;
}>;

/** A question in a sheet over the current screen, which keeps its state and acts on the answer. */
export function ConfirmModal(props: Props): ReactElement {
  const { t } = useTranslation();
  const { title, onClose } = props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Sheet
          title={title}
          subtitle={props.message}
          dismissLabel={t("common.close")}
          onDismiss={onClose}
        >
          {props.children}
          <Column style={{ marginTop: 6 }}>
            <Button
              variant={props.isDestructive ? "destructive" : "primary"}
              label={props.confirmLabel}
              onPress={() => {
                onClose();
                props.onConfirm();
              }}
            />
            <Button
              variant="secondary"
              label={props.cancelLabel ?? t("common.cancel")}
              onPress={onClose}
            />
          </Column>
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
