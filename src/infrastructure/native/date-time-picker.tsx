import NativePicker, {
  DateTimePickerAndroid,
  type IOSNativeProps,
} from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";
import { LOCAL_DATE_PATTERN } from "@/domain/local-date";

type ValueProps = Pick<
  IOSNativeProps,
  "value" | "minuteInterval" | "minimumDate" | "maximumDate" | "timeZoneName"
>;

// The app shows 24-hour times and weeks from Monday in English; iOS takes both from the locale.
const IOS_LOCALES: Record<string, string> = { en: "en_GB", ja: "ja_JP" };

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === "android" ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...createValueProps(props)}
      mode={props.mode}
      // iOS applies minuteInterval only to the spinner.
      display={props.mode === "time" ? "spinner" : "inline"}
      locale={IOS_LOCALES[props.language]}
      themeVariant={props.isDark ? "dark" : "light"}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, date) => props.onChange(formatValue(props.mode, date))}
    />
  );
}

/** The library's component would reset the dialog on each render, so this opens it once. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const closeDialog = useEffectEvent((date?: Date) => {
    if (date) props.onChange(formatValue(mode, date));
    props.onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createValueProps(props),
      mode,
      display: mode === "time" ? "spinner" : "default",
      is24Hour: true,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** A time is picked in UTC, which has no clock changes, and a date in the phone's zone. */
function createValueProps(props: DateTimePickerProps): ValueProps {
  const { value, minimumDate, maximumDate } = props;
  if (props.mode === "time") {
    return {
      value: new Date(`2001-01-01T${value}:00Z`),
      timeZoneName: "UTC",
      minuteInterval: props.minuteInterval as ValueProps["minuteInterval"],
    };
  }
  return {
    value: parseISO(`${value}T12:00`),
    minimumDate: minimumDate === undefined ? undefined : parseISO(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : endOfDay(parseISO(maximumDate)),
  };
}

function formatValue(mode: DateTimePickerProps["mode"], date: Date): string {
  return mode === "time" ? date.toISOString().slice(11, 16) : format(date, LOCAL_DATE_PATTERN);
}
