interface Coded {
  readonly code: string;
}

/** A message for each code, given that code's values. A code without one does not compile. */
export type Wording<Union extends Coded> = {
  readonly [Code in Union['code']]: (coded: Union & { readonly code: Code }) => string;
};

export function word<Union extends Coded>(wording: Wording<Union>, coded: Union): string {
  return wording[coded.code as Union['code']](coded);
}
