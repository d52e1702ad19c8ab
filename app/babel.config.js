module.exports = (api) => {
    // Paper's plugin imports only the components that are used.
    const plugins = api.env('production') ? ['react-native-paper/babel'] : [];
    return { presets: ['babel-preset-expo'], plugins };
};
