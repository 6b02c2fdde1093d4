/**
 * Replaces `import { mdiPlus } from '@mdi/js'` with that icon's path. Metro keeps unused exports,
 * and the package holds 7,000 icons.
 */
function inlineIconPaths({ template, types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value !== '@mdi/js') return;
        const icons = require('@mdi/js');
        const constants = path.node.specifiers.map(({ local, imported }) => {
          const icon = icons[imported.name];
          if (!icon) throw path.buildCodeFrameError(`@mdi/js has no icon named ${imported.name}`);
          return template.statement.ast`const ${local.name} = ${types.stringLiteral(icon)};`;
        });
        path.node.specifiers.forEach(({ local }) => path.scope.removeBinding(local.name));
        path.replaceWithMultiple(constants).forEach((it) => path.scope.registerDeclaration(it));
      },
    },
  };
}

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [inlineIconPaths],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
