/** Formats `instant` as "YYYY-MM-DD HH:mm" in `timeZone`, independently of the app's time code. */
export function formatLocalDateTime(instant, timeZone) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
}

export function formatLocalTime(instant, timeZone) {
  return formatLocalDateTime(instant, timeZone).slice(11);
}
