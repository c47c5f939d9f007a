const { projects, ...globalOptions } = require('../../../jest.config');

// The dev server inherits this name, by which dump-database.ts finds its temporary database.
process.env.PGAPPNAME = `wayfolk-capture-${process.pid}`;

module.exports = {
  ...globalOptions,
  ...projects[0],
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/upgrade/capture/capture-release.ts'],
};
