/** Every file under app/. Metro resolves this call at build time. */
export const routeContext = require.context('./app', true, /\.tsx$/);
