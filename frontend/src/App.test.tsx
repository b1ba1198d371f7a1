import { router } from "expo-router";
import { act, fireEvent, getMockContext, renderRouter, screen } from "expo-router/testing-library";
import { Modal, Platform } from "react-native";
import { Provider } from "react-redux";

import { pickers as androidPickers } from "./adapters/android/pickers";
import { pickers as iosPickers } from "./adapters/ios/pickers";
import { ServicesContext } from "./hooks/useServices";
import { World } from "../../dev/testing/World";

jest.mock("@react-native-community/datetimepicker", () => ({}));
// The half of the list's own jestSetup that works: with no sizes, it draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Loaded here, since compiling every screen can take longer than a test may.
const routes = getMockContext("frontend/src/app");
routes.keys().forEach((file) => routes(file));

let world;
afterEach(() => world.close());

async function launch(options) {
  world = new World();
  const phone = await world.phone({ platform: Platform.OS, ...options });
  await world.settle();
  phone.services.pickers = Platform.select({ ios: iosPickers, android: androidPickers });
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>
      <Provider store={phone.store}>{children}</Provider>
    </ServicesContext>
  );
  renderRouter("frontend/src/app", { wrapper });
  await act(() => world.settle());
  return phone;
}

test("a fresh install asks for the start date", async () => {
  await launch();
  expect(screen.getByRole("button", { name: "Start date" })).toBeOnTheScreen();
});

test.each([
  ["/", /99/],
  ["/dates", /100 days/],
  ["/notes", /A note on their Home Screen/],
  ["/studio", /Polaroid/],
  ["/settings", /Export a backup/],
  ["/photos", /Add more with Plus/],
  ["/share", /Create invite/],
  ["/paywall", /SinceWe Plus/],
])("%s shows %s", async (route, words) => {
  const phone = await launch({ counter: { days: 99, photos: 1 } });
  act(() => router.navigate(route));
  await act(() => world.settle());
  expect(screen.getAllByText(words)[0]).toBeOnTheScreen();
  expect(phone.inspect().errors).toEqual([]);
});

test("the system's back closes a sheet", async () => {
  await launch({ counter: {} });
  const openSheets = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
  fireEvent.press(screen.getByRole("button", { name: "Edit your counter" }));
  expect(openSheets()).toHaveLength(1);
  act(() => openSheets()[0].props.onRequestClose());
  await act(async () => jest.advanceTimersByTime(1000));
  expect(openSheets()).toHaveLength(0);
});
