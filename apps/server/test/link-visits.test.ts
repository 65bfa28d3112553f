import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVisits } from '../src/links/visits.ts';
import { HEAD, stageOf } from './support/links.ts';

test('a crowd of visitors costs one rendering, and a changed link another', async () => {
  const blobs = { read: async (name) => Buffer.from(JSON.stringify({ ...stageOf().ride, name })) };
  const visits = createVisits({ blobs });
  const rendered = [];
  const visit = (id) =>
    visits.rendered('page', { head: HEAD, stages: [{ ride: { id }, photos: [] }] }, ([{ name }]) => {
      rendered.push(name);
      return name;
    });
  const pages = await Promise.all(['old', 'old', 'old', 'new'].map(visit));
  assert.deepEqual([...pages, await visit('new')].map(String), ['old', 'old', 'old', 'new', 'new']);
  assert.deepEqual(rendered, ['old', 'new']);
});
