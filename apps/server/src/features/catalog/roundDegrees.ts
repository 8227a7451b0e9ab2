/** Turns a value such as 1e-320, on which calculate_unit_vector raises an underflow, into 0. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(20));
}
