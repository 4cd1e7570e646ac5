import { FakeServer } from "@/__tests__/support/fake-server";
import { createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, SESSION } from "@/__tests__/support/render-app";
import { createTestServices } from "@/__tests__/support/test-services";
import { createContainer } from "@/composition/container";
import { refreshHeater } from "@/composition/heater-refresh";
import { resetConnectionState } from "@/composition/stores/live-store";

async function refreshAcrossReset(replies) {
  const container = createContainer(createTestServices(), new FakeServer(replies));
  await container.session.start(SESSION);
  const refresh = refreshHeater(container, "heater-1");
  resetConnectionState(container.liveStore);
  await refresh;
  return container.liveStore.getState();
}

test("a response that arrives in the background does not make the status current", async () => {
  const state = await refreshAcrossReset({
    [`GET ${HEATER_PATH}/status`]: createStatus(),
    [`GET ${HEATER_PATH}/commands`]: { items: [] },
  });
  expect(state.currentHeaterIds).toEqual([]);
});

test("a request that fails in the background does not mark the server unreachable", async () => {
  expect((await refreshAcrossReset({})).isServerReachable).toBe(true);
});
