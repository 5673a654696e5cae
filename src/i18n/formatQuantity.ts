const MINUS_SIGN = '−';

/** Returns "1520" or "−38.5". */
export function formatDecimal(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(magnitude) > 0 ? MINUS_SIGN + magnitude : magnitude;
}

/** Returns "1,950" or "−38.5". */
export function formatQuantity(value: number, decimalCount = 0): string {
  return formatDecimal(value, decimalCount).replace(/\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
