import { randomUUID } from 'expo-crypto';

/** @typedef {{id: string, name: string, isCustom: true}} CustomGame */

const toCustomGame = ({ id, name }) => ({ id, name, isCustom: true });

/** @returns {Promise<CustomGame[]>} oldest first */
export async function listCustomGames(connection) {
  const rows = await connection.getAllAsync('SELECT id, name FROM custom_games ORDER BY rowid');
  return rows.map(toCustomGame);
}

/**
 * Adds a game unless its id or its name (ignoring case and spacing) is already stored.
 *
 * @returns {Promise<CustomGame>} the stored game, whose id can differ from `id`
 */
export async function addCustomGame(connection, { id = `custom-${randomUUID()}`, name }) {
  const displayName = name.trim().replace(/\s+/g, ' ');
  const normalizedName = displayName.normalize('NFKC').toLowerCase();
  const existingRow = await connection.getFirstAsync(
    'SELECT id, name FROM custom_games WHERE id = ? OR normalized_name = ?',
    [id, normalizedName],
  );
  if (existingRow) return toCustomGame(existingRow);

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
