export interface SerializationProblem {
  readonly code: 'object-damaged' | 'object-newer' | 'manifest-damaged' | 'manifest-newer';
}
