import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimePicker } from "@/infrastructure/native/date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TIME = { mode: "time", value: "21:15", minuteInterval: 15 };
const DATE = { mode: "date", value: "2027-03-14", minimumDate: "2027-03-14" };

afterEach(() => jest.restoreAllMocks());

function renderPicker(platform, props) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const createElement = () => <DateTimePicker language="en" isDark {...handlers} {...props} />;
  const { rerender, unmount } = render(createElement());
  const library = platform === "android" ? DateTimePickerAndroid.open : NativePicker;
  const [libraryProps] = library.mock.calls[0];
  return { ...handlers, libraryProps, unmount, rerender: () => rerender(createElement()) };
}

describe.each(["ios", "android"])("on %s", (platform) => {
  test("a time is shown on a spinner with its step, in UTC", () => {
    expect(renderPicker(platform, TIME).libraryProps).toMatchObject({
      display: "spinner",
      minuteInterval: 15,
      timeZoneName: "UTC",
      value: new Date("2001-01-01T21:15:00Z"),
    });
  });

  test("a picked time is reported as wall-clock text", () => {
    const { libraryProps, onChange } = renderPicker(platform, TIME);
    libraryProps.onValueChange({}, new Date("2027-03-14T02:30:00Z"));
    expect(onChange).toHaveBeenCalledWith("02:30");
  });

  test("a picked date is the day that the calendar showed", () => {
    const { libraryProps, onChange } = renderPicker(platform, DATE);
    libraryProps.onValueChange({}, new Date(2027, 2, 20, 23, 30));
    expect(onChange).toHaveBeenCalledWith("2027-03-20");
  });

  test("the minimum date can itself be picked", () => {
    expect(renderPicker(platform, DATE).libraryProps.minimumDate).toEqual(new Date(2027, 2, 14));
  });
});

test("Android's dialog is not opened again by a render", () => {
  renderPicker("android", TIME).rerender();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("dismissing Android's dialog closes the field and changes nothing", () => {
  const { libraryProps, onChange, onClose } = renderPicker("android", TIME);
  libraryProps.onDismiss();
  expect([onClose.mock.calls.length, onChange.mock.calls.length]).toEqual([1, 0]);
});

test("Android's dialog closes with its screen", () => {
  renderPicker("android", DATE).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
});
