import { NOW } from "@/__tests__/support/fixtures";
import { HEATER_PATH, openTab, renderApp } from "@/__tests__/support/render-app";
import type { Schemas } from "@/domain/api-types";

export const ADVICE_ROUTE = `GET ${HEATER_PATH}/recommendations`;

export function createOption(overrides = {}): Schemas["ModeOption"] {
  return {
    mode: "low",
    title: "Low is enough for your home",
    body: "Low heats 184 L.",
    targetL: 184,
    usableL: 171,
    coveredDayCount: 1,
    effect: { isSaving: true, minutes: 207, amount: null },
    ...overrides,
  };
}

export function createAdvice({
  recommended = createOption(),
  safer = null,
  ...overrides
} = {}): Schemas["RecommendationList"] {
  const days = [{ date: "2027-01-10", hotWaterL: 100, isCovered: true }];
  const setting: Schemas["Recommendation"] = {
    id: "recommendation-1",
    heaterId: "heater-1",
    kind: "heatSetting",
    title: recommended.title,
    body: recommended.body,
    suggestedMode: recommended.mode,
    p95Mode: safer?.mode ?? null,
    estSavingPerMonth: null,
    effect: recommended.effect,
    evidence: { averageL: 100, days, recommended, safer },
    createdAt: NOW.toISOString(),
  };
  return {
    items: [setting],
    historyDayCount: 14,
    requiredDayCount: 7,
    usualBathL: 74,
    tariff: null,
    ...overrides,
  };
}

export async function openAdvice(advice = createAdvice(), { replies = {}, ...options } = {}) {
  const app = await renderApp({ ...options, replies: { [ADVICE_ROUTE]: advice, ...replies } });
  await openTab("Advice");
  return app;
}
