// Plain predicates instead of yup: they run on every history record at launch.
export type Validator = (value: unknown) => boolean;

export const isBoolean: Validator = (value) => typeof value === 'boolean';
export const isString: Validator = (value) => typeof value === 'string';

export function matchPattern(pattern: RegExp): Validator {
  return (value) => typeof value === 'string' && pattern.test(value);
}

export function matchInteger(min: number, max: number): Validator {
  return (value) =>
    typeof value === 'number' && Number.isInteger(value) && min <= value && value <= max;
}

export function matchOneOf(allowedValues: readonly unknown[]): Validator {
  return (value) => allowedValues.includes(value);
}

export function matchNullable(isValid: Validator): Validator {
  return (value) => value === null || isValid(value);
}

export function matchArray(isValidItem: Validator): Validator {
  return (value) => Array.isArray(value) && value.every(isValidItem);
}

/** Requires valid items in strictly ascending order of `getSortKey`. */
export function matchSortedArray<Item>(
  isValidItem: Validator,
  getSortKey: (item: Item) => string,
): Validator {
  return (value) =>
    Array.isArray(value) &&
    value.every(isValidItem) &&
    value.every((item, index) => index === 0 || getSortKey(value[index - 1]) < getSortKey(item));
}

export function matchJson(isValid: Validator): Validator {
  return (value) => typeof value === 'string' && isValid(parseJson(value));
}

/** The type parameter makes the compiler require a validator for every field. */
export function matchObject<Shape>(validators: Record<keyof Shape, Validator>): Validator {
  const fields = Object.entries<Validator>(validators).map(([key, isValid]) => ({ key, isValid }));
  return (value) => isObject(value) && fields.every((field) => field.isValid(value[field.key]));
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
