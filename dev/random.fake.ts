// The parameters of the Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded sequence of numbers in [0, 1), or one fixed number. */
export class FakeRandom {
  private seed = 20260311;
  private fixedValue: number | null = null;

  getNumber(): number {
    this.seed = (this.seed * MULTIPLIER) % MODULUS;
    return this.fixedValue ?? this.seed / MODULUS;
  }

  /** Fixes every later number at `value`. */
  setValue(value: number): void {
    if (value < 0 || value >= 1) {
      throw new RangeError(`value must be in [0, 1); received ${value}`);
    }
    this.fixedValue = value;
  }
}
