import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { imageArrived } from "@/store/records/slice";
import { currentStorage } from "@/store/records/thunks";

import { useFileUri } from "./useFileUri";
import { ServicesContext } from "./useServices";
import { World } from "../../../dev/testing/World";

const world = new World();
afterAll(() => world.close());

test("a missing photo is found as soon as it arrives, without waiting for a sync", async () => {
  const phone = await world.phone({ counter: {} });
  await world.settle();
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>
      <Provider store={phone.store}>{children}</Provider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useFileUri("photos/late.jpg"), { wrapper });
  await act(() => world.settle());
  expect(result.current).toBeNull();

  await phone.dispatch(currentStorage()).files.write("photos/late.jpg", Uint8Array.of(1));
  act(() => void phone.dispatch(imageArrived()));
  await act(() => world.settle());
  expect(result.current).toEqual(expect.any(String));
});
