// Jest's configuration. Metro reads the one in each Expo project.
module.exports = { presets: ['babel-preset-expo'] };
