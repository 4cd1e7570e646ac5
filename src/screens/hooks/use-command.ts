import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { describeError } from "@/components/common/error-message";
import { applyCommand, type LiveStore } from "@/composition/stores/live-store";
import { useContainer } from "@/composition/use-container";
import { useHeater, useOpenBathCommand } from "@/composition/use-heater";
import { useLiveState } from "@/composition/use-stores";
import { useToast } from "@/design-system/molecules/toast";
import { ApiError, hasErrorCode } from "@/domain/api-error";
import type { Command, CommandRequest } from "@/domain/api-types";
import { CommandFailedError, isCommandOpen } from "@/domain/commands";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";

// After this time the first request can no longer start on the heater.
const ID_REUSE_MS = 60_000;

type Attempt = { id: string; requestText: string; sentAtMs: number };

export type CommandSender = {
  /** `onDone` runs when the heater has confirmed, if the screen is still open. */
  send(request: CommandRequest, onDone?: () => void): void;
  /** What is being waited for; undefined when nothing is. */
  progressLabel: string | undefined;
  errorMessage: string | undefined;
  clearError(): void;
};

/** Sends a command and follows it to its end. If the screen closes first, a toast has the result. */
export function useCommand(): CommandSender {
  const { t } = useTranslation();
  const { api, liveStore, services } = useContainer();
  const heater = useHeater();
  const showToast = useToast();
  const isMounted = useIsMounted();
  const [commandId, setCommandId] = useState("");
  const state = useLiveState((live) => live.commands[commandId]?.state);

  const isSending = useRef(false);
  const unansweredAttempt = useRef<Attempt | null>(null);

  /** Repeating an unanswered request repeats its ID, so that the heater runs it once. */
  function chooseCommandId(request: CommandRequest): string {
    const requestText = JSON.stringify(request);
    const sentAtMs = services.device.getNow().getTime();
    const previous = unansweredAttempt.current;
    if (previous?.requestText === requestText && sentAtMs - previous.sentAtMs < ID_REUSE_MS) {
      return previous.id;
    }
    unansweredAttempt.current = { id: services.device.createUuid(), requestText, sentAtMs };
    return unansweredAttempt.current.id;
  }

  const mutation = useMutation({
    async mutationFn(request: CommandRequest): Promise<Command> {
      const id = chooseCommandId(request);
      setCommandId(id);
      try {
        const path = { heater_id: heater.id };
        const body = { ...request, id };
        applyCommand(liveStore, await api.post("/heaters/{heater_id}/commands", { path, body }));
      } catch (error) {
        // The response can be lost although the command's events have arrived.
        if (!(id in liveStore.getState().commands)) throw error;
      }
      return waitForResult(liveStore, id);
    },
    onSuccess: (command) => showToast(t(`command.done.${command.type}`)),
    onError(error) {
      if (!isMounted.current) return showToast(describeSendError(t, error), "error");
      services.device.playHaptic("error");
      AccessibilityInfo.announceForAccessibility(describeSendError(t, error));
    },
    onSettled(_command, error) {
      isSending.current = false;
      if (!hasErrorCode(error, "unreachable")) unansweredAttempt.current = null;
    },
  });

  return {
    send(request, onDone) {
      // A second tap can arrive before the render that disables the button.
      if (isSending.current) return;
      isSending.current = true;
      mutation.mutate(request, { onSuccess: () => onDone?.() });
    },
    progressLabel: mutation.isPending ? describeProgress(t, state) : undefined,
    errorMessage: mutation.error ? describeSendError(t, mutation.error) : undefined,
    clearError: () => mutation.isError && mutation.reset(),
  };
}

/** What the bath command in flight, from any phone or reservation, is waiting for. */
export function useBathProgressLabel(): string | undefined {
  const { t } = useTranslation();
  const command = useOpenBathCommand();
  return useCanReachServer() && command ? describeProgress(t, command.state) : undefined;
}

function describeProgress(t: TFunction, state: Command["state"] | undefined): string {
  if (state === undefined || state === "pending") return t("command.sending");
  return t(state === "sent" ? "command.waiting" : "command.accepted");
}

function describeSendError(t: TFunction, error: unknown): string {
  return hasErrorCode(error, "unreachable") ? t("command.noAnswer") : describeError(t, error);
}

/** The server times every command out, so only a lost connection could make this wait forever. */
function waitForResult(store: LiveStore, commandId: string): Promise<Command> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(settleIfFinished);
    function settleIfFinished(): void {
      const { commands, isPhoneOnline, isServerReachable } = store.getState();
      const command = commands[commandId];
      const isOpen = command === undefined || isCommandOpen(command);
      if (isOpen && isPhoneOnline && isServerReachable) return;
      unsubscribe();
      if (isOpen) reject(new ApiError("unreachable", `No result for command id=${commandId}`));
      else if (command.state === "done") resolve(command);
      else reject(new CommandFailedError(command));
    }
    settleIfFinished();
  });
}

function useIsMounted(): { readonly current: boolean } {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
