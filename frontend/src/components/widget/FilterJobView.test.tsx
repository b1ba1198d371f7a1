import { configureStore } from "@reduxjs/toolkit";
import { act, render, screen } from "@testing-library/react-native";
import { Image } from "react-native-svg";
import { Provider } from "react-redux";

import { effectsOf } from "@/domain/widget/options";
import { ServicesContext } from "@/hooks/useServices";

import { FilterJobView } from "./FilterJobView";

test("a blurred photo is captured only once every image in it has loaded", async () => {
  const capture = jest.fn(async () => "file:///blurred.jpg");
  const pixels = { width: 192, height: 256 };
  const job = { id: "job", uri: "file:///photo.jpg", pixels, effects: effectsOf("warm", true) };
  render(
    <Provider store={configureStore({ reducer: () => null })}>
      <ServicesContext value={{ viewCapture: { capture }, log: console }}>
        <FilterJobView job={job} />
      </ServicesContext>
    </Provider>,
  );

  for (const image of screen.UNSAFE_getAllByType(Image)) {
    expect(capture).not.toHaveBeenCalled();
    await act(async () => image.props.onLoad?.());
  }
  expect(capture).toHaveBeenCalledTimes(1);
});
