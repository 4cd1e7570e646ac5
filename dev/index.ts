import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createContainer } from "@/composition/container";
import { DevApp } from "./dev-app";
import { devServices } from "./services";
import { followServerClock } from "./stand-ins/clock";

const container = createContainer(devServices);

followServerClock();
registerRootComponent(() => createElement(DevApp, { container }));
