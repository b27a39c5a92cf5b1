export const CATALOGUE_KEY = ['catalogue'];
export const CUSTOM_GAMES_KEY = ['customGames'];

/** Prefix of every query whose result depends on the account. The owner id follows it. */
export const USER_DATA_KEY = ['userData'];
