import type { ReactElement } from "react";
import { AppProviders } from "@/composition/app-providers";
import type { Container } from "@/composition/container";
import { AppNavigation } from "@/navigation/app-navigation";

export function App({ container }: { container: Container }): ReactElement {
  return (
    <AppProviders container={container}>
      <AppNavigation />
    </AppProviders>
  );
}
