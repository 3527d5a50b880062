module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset would add the worklets plugin without options.
    presets: [['babel-preset-expo', { reanimated: false }]],
    plugins: [
      // A browser has no UI runtime, so it needs no second copy of each worklet as source text.
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb },
      ],
    ],
  };
};
