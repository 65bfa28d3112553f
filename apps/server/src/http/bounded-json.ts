import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal.ts';

/**
 * For a scope that takes large bodies. Parsing and checking cost memory by the value, not by the byte: megabytes
 * of tiny values would take gigabytes.
 */
export function limitJsonValues(scope: FastifyInstance, most: number): void {
  const parse = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    const valueStarts = /[,[{]/g;
    let count = 0;
    while (count <= most && valueStarts.test(body)) count++;
    if (count > most) done(new Refusal('too_large', 'The request body holds too many values.'));
    else void parse(request, body, done);
  });
}
