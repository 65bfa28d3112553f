const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const PLAIN = /^\d{1,9}([.,]\d+)?$/;

/** Reads "12,5" as "12.5", and "3,000", "3.000" and "3 000" as 3000, whatever the locale. Null for anything else. */
export function parseTypedNumber(text: string): number | null {
  const typed = text.replace(/[\s'’]/g, '');
  const plain = GROUPED.test(typed) ? typed.replace(/[.,]/g, '') : typed;
  return PLAIN.test(plain) ? Number(plain.replace(',', '.')) : null;
}

/** As a field shows it for editing. */
export function asTypedNumber(value: number): string {
  return String(Number(value.toFixed(2)));
}
