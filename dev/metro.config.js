const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const { extendMetroConfig } = require('../scripts/extendMetroConfig')

const config = extendMetroConfig(getDefaultConfig(__dirname))
config.watchFolders = [path.resolve(__dirname, '..')]

module.exports = config
