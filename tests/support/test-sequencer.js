const { default: Sequencer } = require('@jest/test-sequencer');

/** Files run in the order of the first pattern that they match, and otherwise longest first. */
const PATH_PATTERNS = [
  // One screen file fills the transform cache while the other workers run the function tests.
  /acceptance|marketplace/,
  /tests\/functions/,
  /tests\/screens\/(?!navigation\/routes|format-1)/,
  // These write many documents, which slow every later query of their project, even after deletion.
  /tests\/screens/,
  /./,
];

const getRank = ({ path }) => PATH_PATTERNS.findIndex((pattern) => pattern.test(path));

module.exports = class extends Sequencer {
  async sort(tests) {
    return (await super.sort(tests)).sort((first, second) => getRank(first) - getRank(second));
  }
};
