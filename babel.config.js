module.exports = {
  presets: ['babel-preset-expo'],
  // app.config.ts turns the React Compiler on for Metro. Jest must run the same compiled components.
  env: { test: { plugins: ['babel-plugin-react-compiler'] } },
};
