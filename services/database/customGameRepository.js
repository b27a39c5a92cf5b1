import { randomUUID } from 'expo-crypto';

/** @typedef {{id: string, name: string, isCustom: true}} CustomGame */

const toCustomGame = ({ id, name }) => ({ id, name, isCustom: true });

/** @returns {Promise<CustomGame[]>} oldest first */
export async function listCustomGames(connection) {
  const rows = await connection.getAllAsync('SELECT id, name FROM custom_games ORDER BY rowid');
  return rows.map(toCustomGame);
}

/**
 * Adds a game unless its name (ignoring case and spacing) is already stored.
 *
 * @returns {Promise<CustomGame>} the new or the existing game
 */
export async function addCustomGame(connection, { name }) {
  const displayName = name.trim().replace(/\s+/g, ' ');
  const normalizedName = displayName.normalize('NFKC').toLowerCase();
  const existingRow = await connection.getFirstAsync(
    'SELECT id, name FROM custom_games WHERE normalized_name = ?',
    [normalizedName],
  );
  if (existingRow) return toCustomGame(existingRow);

  const id = `custom-${randomUUID()}`;
  await connection.runAsync(
    'INSERT INTO custom_games (id, name, normalized_name) VALUES (?, ?, ?)',
    [id, displayName, normalizedName],
  );
  return toCustomGame({ id, name: displayName });
}

/** Saved builds are unaffected, as each holds its games' names. */
export async function removeCustomGame(connection, id) {
  await connection.runAsync('DELETE FROM custom_games WHERE id = ?', [id]);
}
