interface NativeError<Code> {
  code: Code | 'unknown';
  message: string;
}

/** Expo also rejects with codes of its own, for example when it cannot convert an argument. */
export function parseNativeError<Code extends string>(
  error: unknown,
  knownCodes: readonly Code[],
): NativeError<Code> {
  if (!(error instanceof Error)) return { code: 'unknown', message: String(error) };
  const code = knownCodes.find((knownCode) => 'code' in error && error.code === knownCode);
  return { code: code ?? 'unknown', message: error.message };
}
