import { getDevStack, getE2eStack } from '../../dev/scripts/support/stack';

export const usesDevServer = process.env.E2E_USE_DEV_SERVER === '1';

/** The servers that the browser tests run against. */
export const stack = usesDevServer ? getDevStack() : getE2eStack();
