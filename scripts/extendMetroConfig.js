const path = require('node:path')

const SERVER_DIRECTORY = path.resolve(__dirname, '../server')

// jschardet's default build needs node:zlib. Its browser build is plain JavaScript.
function resolveRequest(context, moduleName, platform) {
  const conditions = moduleName === 'jschardet' ? { unstable_conditionNames: ['browser'] } : {}
  return context.resolveRequest({ ...context, ...conditions }, moduleName, platform)
}

/** Applies the Metro settings that the release project and the dev project share. */
function extendMetroConfig(config) {
  // expo-sqlite loads SQLite as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm')
  // The server's virtual environment holds tens of thousands of files that Metro need not watch.
  const serverPattern = new RegExp(`^${SERVER_DIRECTORY.replace(/\W/g, '\\$&')}[\\\\/]`)
  config.resolver.blockList = [config.resolver.blockList, serverPattern].flat()
  config.resolver.resolveRequest = resolveRequest
  return config
}

module.exports = { extendMetroConfig }
