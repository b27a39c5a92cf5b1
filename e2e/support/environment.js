const webPort = Number(process.env.E2E_PORT ?? 4310);
const apiPort = webPort + 1;

module.exports = {
  WEB_PORT: webPort,
  API_PORT: apiPort,
  WEB_URL: `http://127.0.0.1:${webPort}`,
  API_URL: `http://127.0.0.1:${apiPort}`,
  WEB_BUILD_DIRECTORY: `dist-e2e-${webPort}`,
  CURATOR_TOKEN: 'curator-token-for-end-to-end-tests',
};
