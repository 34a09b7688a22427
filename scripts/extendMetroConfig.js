const path = require('node:path')

const SERVER_DIRECTORY = path.resolve(__dirname, '../server')

/** Applies the Metro settings that the release project and the dev project share. */
function extendMetroConfig(config) {
  // expo-sqlite loads SQLite as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm')
  // The server's virtual environment holds tens of thousands of files that Metro need not watch.
  const serverPattern = new RegExp(`^${SERVER_DIRECTORY.replace(/\W/g, '\\$&')}[\\\\/]`)
  config.resolver.blockList = [config.resolver.blockList, serverPattern].flat()
  return config
}

module.exports = { extendMetroConfig }
