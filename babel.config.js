module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The package index imports every component as a default export, which inline requires
      // leave eager. Metro also loads this file without a file name, which a RegExp would reject.
      test: fileName => Boolean(fileName?.includes('@rneui')),
      presets: [['babel-preset-expo', {lazyImports: () => true}]],
    },
  ],
};
