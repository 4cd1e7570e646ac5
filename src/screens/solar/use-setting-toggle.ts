import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { useLiveState } from "@/composition/use-stores";
import { useToast } from "@/design-system/molecules/toast";
import type { Schemas } from "@/domain/api-types";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";

type SettingToggle = {
  isDisabled: boolean;
  saveSetting(update: Schemas["HeaterUpdate"], successMessage: string, onSaved?: () => void): void;
};

export function useSettingToggle(): SettingToggle {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending } = useUpdateHeater();
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  return {
    isDisabled: isPending || !isPhoneOnline,
    saveSetting: (update, successMessage, onSaved) =>
      mutate(update, {
        onSuccess() {
          showToast(successMessage);
          onSaved?.();
        },
        onError: (error) => showToast(describeError(t, error), "error"),
      }),
  };
}
