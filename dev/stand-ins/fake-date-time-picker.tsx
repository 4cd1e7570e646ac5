import type { ReactElement } from "react";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";

export function FakeDateTimePicker(_props: DateTimePickerProps): ReactElement | null {
  return null;
}
