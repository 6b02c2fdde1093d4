// npm runs this to make a package, also from a git URL, and a package holds the built web app.
// It runs it after `npm ci` as well, where nobody has asked for a build.
if (process.env.npm_command !== 'ci') {
  await import('./install.js');
  await import('./build-web.js');
}
