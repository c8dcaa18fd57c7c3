export const routes = require.context('../../app', true, /\.jsx$/);
