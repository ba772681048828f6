module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // React Compiler silently skips a function that it cannot compile. In Jest that is an error.
    test: {
      presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
    },
  },
};
