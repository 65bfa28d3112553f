import { beforeEach, describe } from 'node:test';
import type { Deployment } from '../support/deployment.ts';
import { codeTests } from './codes.ts';
import { encryptionTests } from './encryption.ts';
import { linkTests } from './links.ts';
import { objectTests } from './objects.ts';
import { sessionTests } from './sessions.ts';
import { uploadTests } from './uploads.ts';

/** What every deployment must do, whatever it stores in and however many instances it has. */
export function contractTests(deployment: Deployment) {
  // Each test starts with a fresh allowance of calls.
  beforeEach(() => deployment.pass(60));
  describe('codes', () => codeTests(deployment));
  describe('sessions', () => sessionTests(deployment));
  describe('objects', () => objectTests(deployment));
  describe('encryption', () => encryptionTests(deployment));
  describe('links', () => linkTests(deployment));
  describe('uploads', () => uploadTests(deployment));
}
