import { TariffScreen } from "@/screens/advice/tariff-screen";

export const ADVICE_ROUTES = { Tariff: TariffScreen };
