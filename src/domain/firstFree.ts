/** The lowest number from 1 that is not taken. */
export function firstFree(isTaken: (number: number) => boolean) {
  let number = 1;
  while (isTaken(number)) number++;
  return number;
}
