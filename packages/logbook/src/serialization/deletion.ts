/** A trip is deleted and restored by turns, so an odd count means deleted. */
export function isDeleted({ deletesAndRestores }: { readonly deletesAndRestores: number }): boolean {
  return deletesAndRestores % 2 === 1;
}
