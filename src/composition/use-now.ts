import { useEffect, useState } from "react";
import { useContainer } from "@/composition/use-container";

const TICK_INTERVAL_MS = 15_000;

/** The current time. The component renders again often enough to show minutes. */
export function useNow(): Date {
  const { device } = useContainer().services;
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return device.getNow();
}
