import { createContext, useContext } from "react";
import type { Container } from "@/composition/container";

export const ContainerContext = createContext<Container | null>(null);

export function useContainer(): Container {
  const container = useContext(ContainerContext);
  if (container === null) throw new Error("useContainer requires an enclosing AppProviders");
  return container;
}
