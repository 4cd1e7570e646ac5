/** Values are wall-clock text, "HH:MM" or "YYYY-MM-DD", so no time zone can shift them. */
export type DateTimePickerProps = {
  mode: "time" | "date";
  value: string;
  minuteInterval?: number;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  isDark: boolean;
  onChange(value: string): void;
  /** Called when a picker that is a dialog closes. */
  onClose(): void;
};
