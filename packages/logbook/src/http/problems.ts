export interface HttpProblem {
  readonly code: 'http-unreachable' | 'http-blocked' | 'http-broken-off';
}
