import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { ServicesContext } from "@/hooks/useServices";
import { selectIdentity } from "@/store/records/selectors";
import { currentStorage } from "@/store/records/thunks";

import { LeaveGroup } from "./LeaveGroup";
import { NicknameRow } from "./NicknameRow";
import { World } from "../../../../dev/testing/World";
import { EarlierCounterCard } from "../earlier/EarlierCounterCard";

jest.mock("expo-router", () => ({}));
jest.mock("../ui/Sheet", () => ({
  Sheet({ visible, onHidden, footer, children }) {
    jest.requireActual("react").useEffect(() => void (visible || onHidden?.()));
    return (
      visible && (
        <>
          {children}
          {footer}
        </>
      )
    );
  },
}));

let world;
beforeEach(() => void (world = new World()));
afterEach(() => world.close());

function show(phone, part) {
  render(
    <ServicesContext value={phone.services}>
      <Provider store={phone.store}>{part}</Provider>
    </ServicesContext>,
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

test("a name that is too long is refused in words", async () => {
  show(await world.phone({ counter: {} }), <NicknameRow nickname="Alex" />);
  await press(/Your name/);
  fireEvent.changeText(screen.getByLabelText("Your name"), "A".repeat(99));
  await press("Save");
  expect(await screen.findByText(/^Keep it to \d+ characters/)).toBeTruthy();
});

test("leaving and erasing offline says that the cloud isn't cleared yet", async () => {
  const phone = await world.phone({ counter: {} });
  phone.set({ online: false });
  await world.settle();
  show(phone, <LeaveGroup nickname="Sam" />);
  await press("Leave sharing");
  await press("Leave and erase your copy");
  expect(screen.getByText(/can't be reached now, and is cleared once it can/)).toBeTruthy();
});

test("exporting an earlier counter says what the file lacks", async () => {
  const phone = await world.phone({ counter: { photos: 1 } });
  await world.settle();
  await phone.dispatch(currentStorage()).files.remove("photos");
  show(phone, <EarlierCounterCard copy={phone.select(selectIdentity)} />);
  await act(() => world.settle());
  await press("Export this counter");
  await act(() => world.settle());
  expect(screen.getByText("Your backup lacks 1 picture")).toBeTruthy();
});
