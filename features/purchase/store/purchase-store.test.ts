import { createFakeServices } from "@/dev/fakes/fake-services";
import { createTestRenderContext } from "@/test/support/render-context";

import { getUnlockStore, watchEntitlement } from "./purchase-store";

test("an unlocked app still queries the store at launch", async () => {
  const services = createFakeServices(await createTestRenderContext());
  getUnlockStore(services).setState({ isUnlocked: true });
  const queryStore = jest.spyOn(services.entitlements, "isUnlocked");

  watchEntitlement(services);

  expect(queryStore).toHaveBeenCalledTimes(1);
});
