const buildReleaseConfig = require('../app.config')

// Metro serves the dev client from the root of its own port, not from /app.
module.exports = (context) => ({ ...buildReleaseConfig(context), experiments: {} })
