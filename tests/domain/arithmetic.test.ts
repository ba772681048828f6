import { FakeRandom } from '@/dev/random.fake';
import { drawArithmeticProblem } from '@/domain/arithmetic';

const random = new FakeRandom();
const problems = [
  drawArithmeticProblem(() => 0),
  drawArithmeticProblem(() => 1 - Number.EPSILON),
  ...Array.from({ length: 5000 }, () => drawArithmeticProblem(() => random.getNumber())),
];
const additions = problems.filter((problem) => problem.operator === '+');
const subtractions = problems.filter((problem) => problem.operator === '-');

test('draws additions and subtractions about equally often', () => {
  expect(Math.min(additions.length, subtractions.length)).toBeGreaterThan(2300);
});

test('uses only two-digit operands', () => {
  const operands = problems.flatMap((problem) => [problem.leftOperand, problem.rightOperand]);

  expect(operands.filter((operand) => !/^\d\d$/.test(String(operand)))).toEqual([]);
});

test('gives the sum as the answer of an addition', () => {
  expect(
    additions.filter(
      ({ leftOperand, rightOperand, answer }) => answer !== leftOperand + rightOperand,
    ),
  ).toEqual([]);
});

test('gives the difference as the answer of a subtraction', () => {
  expect(
    subtractions.filter(
      ({ leftOperand, rightOperand, answer }) => answer !== leftOperand - rightOperand,
    ),
  ).toEqual([]);
});

test('needs a carry in every addition', () => {
  expect(
    additions.filter(
      ({ leftOperand, rightOperand }) => (leftOperand % 10) + (rightOperand % 10) < 10,
    ),
  ).toEqual([]);
});

test('needs a borrow in every subtraction', () => {
  expect(
    subtractions.filter(({ leftOperand, rightOperand }) => leftOperand % 10 >= rightOperand % 10),
  ).toEqual([]);
});

test('never has a negative answer', () => {
  expect(problems.filter((problem) => problem.answer < 0)).toEqual([]);
});
