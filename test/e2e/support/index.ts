export { expect } from '@playwright/test';
export * from './api';
export * from './app';
export { captureScreen } from './captureScreen';
export { executeSql } from './database';
export { test } from './fixtures';
export * from './newReport';
export * from './sink';
export { getUrls } from './urls';
