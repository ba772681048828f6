/** Returns a matcher for `toThrow` that accepts a `RuleError` with this violation. */
export function matchViolation(code: string, details: object = {}) {
  return expect.objectContaining({ name: 'RuleError', violation: { code, ...details } });
}
