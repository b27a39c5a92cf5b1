/** Adds the universal link for shared builds to app.json when the web app's address is set. */
module.exports = ({ config }) => {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  if (!webUrl) return config;

  const { hostname } = new URL(webUrl);
  const sharedBuildFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/shared' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [sharedBuildFilter] },
  };
};
