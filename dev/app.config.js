// `expo export dev` treats this directory as a project of its own.
const { name, slug, version, experiments } = require('../app.json').expo;

module.exports = { name, slug, version, experiments, platforms: ['web'] };
