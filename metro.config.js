const { getDefaultConfig } = require('expo/metro-config')

const { extendMetroConfig } = require('./scripts/extendMetroConfig')

module.exports = extendMetroConfig(getDefaultConfig(__dirname))
