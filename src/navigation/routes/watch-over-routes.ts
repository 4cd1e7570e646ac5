import { WatchOverScreen } from "@/screens/watch-over/watch-over-screen";

export const WATCH_OVER_ROUTES = { WatchOver: WatchOverScreen };
