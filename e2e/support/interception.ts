import type { Page } from '@playwright/test';

import type { Device } from '../../src/native/device';
import type { ErrorCode } from '../../src/native/errors';

/** For example "dspEngine.analyze". */
export type DeviceMethod = {
  [Member in keyof Device]: `${Member}.${keyof Device[Member] & string}`;
}[keyof Device];

/** `hold` delays each call until `restore`. `returns` replaces the result of a synchronous method. */
export type Behavior =
  'hold' | { rejects: ErrorCode } | { resolves: unknown } | { returns: unknown };

export interface Interception {
  /** Waits for a call, then calls its `onProgress` parameter with `args`. */
  reportProgress(...args: unknown[]): Promise<void>;
  /** Ends the interception, and lets held calls run. */
  restore(): Promise<void>;
}

type Method = (...args: unknown[]) => unknown;

declare const window: Window & {
  device?: Record<string, Record<string, Method>>;
  interceptions: Record<string, { lastArgs?: unknown[]; restore(): void }>;
};

/** Runs in the page. */
function installInterception([name, behavior]: [DeviceMethod, Behavior]): void {
  function replaceMethod(): void {
    const [memberName, methodName] = name.split('.');
    const member = window.device![memberName];
    const original = member[methodName];
    const restored = Promise.withResolvers<void>();
    window.interceptions ??= {};
    window.interceptions[name] = {
      restore() {
        member[methodName] = original;
        restored.resolve();
      },
    };
    member[methodName] = (...args) => {
      window.interceptions[name].lastArgs = args;
      if (behavior === 'hold') {
        return restored.promise.then(() => original(...args));
      }
      if ('rejects' in behavior) {
        return Promise.reject(new Error(`[${behavior.rejects}] ${name} was intercepted`));
      }
      return 'resolves' in behavior ? Promise.resolve(behavior.resolves) : behavior.returns;
    };
  }
  if (window.device) {
    replaceMethod();
  } else {
    window.addEventListener('device-created', replaceMethod);
  }
}

/** Applies to the running app and to later launches, until `restore`. */
export async function interceptCalls(
  page: Page,
  name: DeviceMethod,
  behavior: Behavior,
): Promise<Interception> {
  const interception: [DeviceMethod, Behavior] = [name, behavior];
  const initScript = await page.addInitScript(installInterception, interception);
  await page.evaluate(installInterception, interception);
  return {
    async reportProgress(...args) {
      const onProgress = await page.waitForFunction(
        key => window.interceptions[key].lastArgs?.at(-1) as Method,
        name,
      );
      await onProgress.evaluate((callback, values) => callback(...values), args);
    },
    async restore() {
      await initScript.dispose();
      await page.evaluate(key => window.interceptions[key].restore(), name);
    },
  };
}
