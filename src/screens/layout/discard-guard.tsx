import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmModal } from "@/screens/layout/confirm-modal";

/** Asks before the screen closes with unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) return null;
  return (
    <ConfirmModal
      isDestructive
      title={t("command.discard.title")}
      message={t("command.discard.message")}
      confirmLabel={t("command.discard.confirm")}
      cancelLabel={t("command.discard.cancel")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
