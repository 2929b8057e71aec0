module.exports = require('@qafila/mobile/babel.config');
