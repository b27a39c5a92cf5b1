const { expect } = require('@playwright/test');

const { API_URL, CURATOR_TOKEN } = require('./environment');

const headers = { Authorization: `Bearer ${CURATOR_TOKEN}` };

/** Publishes CSV text by table name, and returns a function that restores the previous version. */
async function publishTables(request, tables) {
  const multipart = new FormData();
  for (const [name, text] of Object.entries(tables)) {
    multipart.append('files', new File([text], `${name}.csv`));
  }
  const response = await request.post(`${API_URL}/curator/publish`, { headers, multipart });
  await expect(response).toBeOK();

  const { previousVersion } = await response.json();
  const restoreUrl = `${API_URL}/curator/versions/${previousVersion}/restore`;
  return async () => expect(await request.post(restoreUrl, { headers })).toBeOK();
}

module.exports = { publishTables };
