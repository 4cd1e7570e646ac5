import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/design-system/atoms/button";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { Page } from "@/design-system/molecules/page";

type Props = PropsWithChildren<{ onRestart(): void }>;
type State = { hasFailed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  restartApp = (): void => {
    this.props.onRestart();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    return this.state.hasFailed ? <CrashPage onRestart={this.restartApp} /> : this.props.children;
  }
}

function CrashPage({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon="build"
        accent="tank"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.crash.restart")} onPress={onRestart} />
      </EmptyState>
    </Page>
  );
}
