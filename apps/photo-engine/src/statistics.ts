export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit))
}

/** The value below which `fraction` of `values` lie, or NaN when there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float32Array(values).sort()[Math.round(fraction * (values.length - 1))] ?? NaN
}
