/** `wanted`, or that with the lowest number from 2 that makes it free. */
export function unusedName(
  wanted: string,
  isTaken: (name: string) => boolean,
  suffix: (number: number) => string,
): string {
  let name = wanted;
  for (let number = 2; isTaken(name); number++) name = wanted + suffix(number);
  return name;
}
