import type { Services } from './types';

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices was called before setServices');
  }
  return currentServices;
}
