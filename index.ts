import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app";
import { createContainer } from "@/composition/container";
import { refreshInBackground } from "@/composition/heater-refresh";
import { defineBackgroundRefresh } from "@/infrastructure/native/background-refresh";
import { nativeServices } from "@/infrastructure/native/services";

const container = createContainer(nativeServices);

// A background launch mounts no view, so tasks are defined here.
defineBackgroundRefresh(() => refreshInBackground(container));

registerRootComponent(() => createElement(App, { container }));
