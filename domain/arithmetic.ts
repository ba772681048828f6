import { drawInteger, type RandomSource } from './random';

export interface ArithmeticProblem {
  leftOperand: number;
  operator: '+' | '-';
  rightOperand: number;
  answer: number;
}

/** Draws a two-digit addition with a carry, or a two-digit subtraction with a borrow. */
export function drawArithmeticProblem(getRandomNumber: RandomSource): ArithmeticProblem {
  const firstOnes = drawInteger(2, 9, getRandomNumber);
  const secondOnes = drawInteger(11 - firstOnes, 9, getRandomNumber);
  // The tens add up to 8 at most, so the sum keeps two digits after the carry.
  const firstTens = drawInteger(1, 7, getRandomNumber);
  const secondTens = drawInteger(1, 8 - firstTens, getRandomNumber);
  const first = firstTens * 10 + firstOnes;
  const second = secondTens * 10 + secondOnes;

  // The inverse of an addition with a carry is a subtraction with a borrow.
  return getRandomNumber() < 0.5
    ? { leftOperand: first, operator: '+', rightOperand: second, answer: first + second }
    : { leftOperand: first + second, operator: '-', rightOperand: second, answer: first };
}
