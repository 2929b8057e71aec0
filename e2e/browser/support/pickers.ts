import type { BrowserPhone } from './openBrowserPhone';

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(phone: BrowserPhone, label: string, date: string): Promise<void> {
  const dayLabel = new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  const [, monthName, year] = dayLabel.split(' ');
  await phone.press(new RegExp(`^${label},`));
  await phone.getControl('Next month').waitFor();
  if (!(await phone.getControl(dayLabel).isVisible())) {
    await phone.press(/^\w+ \d{4}$/);
    await phone.press(year);
    await phone.press(monthName);
  }
  await phone.press(dayLabel);
}

/** `time` is `HH:mm`, with minutes in steps of 5. */
export async function pickTime(phone: BrowserPhone, label: string, time: string): Promise<void> {
  await phone.press(new RegExp(`^${label},`));
  await phone.press(`Hour ${time.slice(0, 2)}`);
  await phone.press(`Minute ${time.slice(3)}`);
  await phone.press('Done');
}
