import { act, fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { pressButton } from "@/__tests__/support/render-app";

/** Pass as `services.DateTimePicker`. Like Android's dialog, it closes once a value is chosen. */
export function TestDateTimePicker({ onChange, onClose }) {
  function chooseValue(value) {
    onChange(value);
    onClose();
  }
  return <TextInput testID="date-time-picker" onChangeText={chooseValue} />;
}

/** `value` is "HH:MM" or "YYYY-MM-DD". */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await act(async () => fireEvent.changeText(screen.getByTestId("date-time-picker"), value));
}
