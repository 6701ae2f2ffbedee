// A phone has no page address to find the API by, so each build names it.
module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:5280';
  const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
  // Android refuses plain HTTP outside development, and the app would only ever say "offline".
  if (profile !== 'development' && !apiUrl.startsWith('https://')) {
    throw new Error(`The ${profile} build needs API_URL to be your server's https:// origin.`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
};
