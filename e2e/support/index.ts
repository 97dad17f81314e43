export { expect } from '@playwright/test';
export * from '../../test/demo/index.ts';
export { expectAccessible } from './axe.ts';
export type { FakeCamera } from './camera.ts';
export { holdRequests, loseNextReply } from './line.ts';
export { test, type Options } from './fixtures.ts';
