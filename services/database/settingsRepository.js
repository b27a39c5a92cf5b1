import { randomUUID } from 'expo-crypto';

/** Returns the JSON value stored under `key`, or null. */
export async function getSetting(connection, key) {
  const row = await connection.getFirstAsync('SELECT value_json FROM settings WHERE key = ?', [
    key,
  ]);
  return row ? JSON.parse(row.value_json) : null;
}

/** Stores `value` as JSON under `key`. */
export function putSetting(connection, key, value) {
  return connection.runAsync('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

/** Returns this installation's key in `editTimes`, creating it on first use. */
export async function getOrCreateDeviceId(connection) {
  const storedDeviceId = await getSetting(connection, 'deviceId');
  if (storedDeviceId) return storedDeviceId;

  const deviceId = randomUUID();
  await putSetting(connection, 'deviceId', deviceId);
  return deviceId;
}
