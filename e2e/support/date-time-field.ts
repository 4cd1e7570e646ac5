import type { Phone } from "./phone";

/** Opens or closes the picker of the `DateTimeField` that has `label`. */
export function togglePicker(phone: Phone, label: string) {
  return phone.tap(new RegExp(`^${label}, `));
}

/** `time` is "HH:MM". */
export async function pickTime(phone: Phone, label: string, time: string) {
  const [hour, minute] = time.split(":");
  await togglePicker(phone, label);
  await phone.page.getByRole("radio", { name: `Hour ${hour}` }).click();
  await phone.page.getByRole("radio", { name: `Minute ${minute}` }).click();
  await togglePicker(phone, label);
}

/** `date` is "YYYY-MM-DD". */
export async function pickDate(phone: Phone, label: string, date: string) {
  await togglePicker(phone, label);
  const days = phone.page.getByTestId("date-time-picker").getByRole("radio");
  const day = phone.page.getByRole("radio", { name: date });
  await days.first().waitFor();
  while (!(await day.isVisible())) {
    const firstDate = await days.first().getAttribute("aria-label");
    await phone.tap(date < String(firstDate) ? "Previous month" : "Next month");
  }
  await day.click();
}
