const { parseCatalogue } = require('@bike/messages/node/catalogues');

exports.process = (po) => ({ code: `module.exports = ${JSON.stringify(parseCatalogue(po))};` });
