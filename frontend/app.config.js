// A phone has no page address to find the API by, so each build names it.
module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, apiUrl: process.env.API_URL ?? 'http://127.0.0.1:5280' },
});
