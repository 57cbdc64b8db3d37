export const ATHAN_ALERT = {
  id: 'prayer.dhuhr.2027-01-07',
  kind: 'prayer',
  fireAt: Date.parse('2027-01-07T12:12:05Z'),
  title: 'It is time for Dhuhr',
  body: 'Dhuhr 12:12 · London',
  sound: { type: 'athan', file: 'athan_example' },
  channelId: 'notification.athan_example.v1',
  isWakeAlarm: false,
  timeoutMs: 600_000,
  opens: { screen: 'athan', prayer: 'dhuhr' },
};

const { id, kind, fireAt, sound, channelId, opens } = ATHAN_ALERT;
export const ATHAN_PAYLOAD = { id, kind, fireAt, sound, channelId, opens };

/** Builds an expo-notifications request whose data is ATHAN_PAYLOAD merged with `overrides`. */
export function buildNotificationRequest(overrides = {}) {
  return { identifier: id, content: { data: { ...ATHAN_PAYLOAD, ...overrides } } };
}
