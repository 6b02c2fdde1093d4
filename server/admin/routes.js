/** @type {import('../app.js').Routes} */
export function adminRoutes() {}
