const { existsSync } = require('node:fs');
const { dirname, join } = require('node:path');

const WHOLE = /^react-native(-web\/dist\/index)?$/;
const PARTS = 'react-native-web/dist/exports';
const PARTS_DIR = join(dirname(require.resolve('react-native-web/package.json')), 'dist/exports');

/**
 * Expo turns `import { View } from 'react-native'` into an import of that one part. This does the
 * same for CommonJS libraries, whose `require` would load and run every part at launch.
 */
function requireOnlyUsedParts({ template }) {
  const partNamed = (name) =>
    template.expression.ast(
      existsSync(join(PARTS_DIR, name)) ? `require('${PARTS}/${name}').default` : 'undefined',
    );

  // On the way out, when JSX has become plain calls.
  function exit({ scope }) {
    scope.crawl();
    for (const { path, referencePaths } of Object.values(scope.bindings)) {
      const { callee, arguments: [source] = [] } = path.node.init ?? {};
      if (callee?.name !== 'require' || !WHOLE.test(source?.value)) continue;
      const uses = referencePaths.map(({ parentPath }) => parentPath);
      if (!uses.every((use) => use.isMemberExpression({ computed: false }))) continue;
      for (const use of uses) use.replaceWith(partNamed(use.node.property.name));
      path.remove();
    }
  }
  return { visitor: { Program: { exit } } };
}

module.exports = (api) => ({
  presets: [require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] })],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [requireOnlyUsedParts] : [],
});
