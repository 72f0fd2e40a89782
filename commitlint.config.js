module.exports = {
  extends: ['@commitlint/config-conventional'],
  rules: {
    'scope-empty': [2, 'never'],
    // `type(scope): Subject`; the subject may contain acronyms such as GPX.
    'subject-case': [2, 'always', 'sentence-case'],
  },
};
