type ErrorConverter = <Result>(nativeCall: Promise<Result>) => Promise<Result>;

/** Returns a function that converts the rejection of a native call to an `ErrorClass`. */
export function createErrorConverter<Code extends string>(
  ErrorClass: new (code: NoInfer<Code> | 'unknown', message: string) => Error,
  knownCodes: readonly Code[],
): ErrorConverter {
  return (nativeCall) =>
    nativeCall.catch((error: unknown) => {
      if (!(error instanceof Error)) throw new ErrorClass('unknown', String(error));
      // Expo also rejects with codes of its own, for example when it cannot convert an argument.
      const code = knownCodes.find((knownCode) => 'code' in error && error.code === knownCode);
      throw new ErrorClass(code ?? 'unknown', error.message);
    });
}
