const { existsSync } = require('node:fs');

module.exports = function requireReferenceDirectory() {
  const directory = process.env.REFERENCE_DIRECTORY ?? '';
  if (!existsSync(directory)) {
    throw new Error(`REFERENCE_DIRECTORY="${directory}" is not an existing directory`);
  }
};
