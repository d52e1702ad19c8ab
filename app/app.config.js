// Relative asset addresses let the web build run at any sub-path. Phone builds must keep the default.
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.WEB_BASE_URL } });
