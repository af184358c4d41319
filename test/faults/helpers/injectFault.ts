import type { FakeServices } from '../../fakes/createFakeServices';

export interface Fault {
  /** The 0-based index among all Store and FileStorage calls. */
  callIndex: number;
  /**
   * "once" rejects that call and "persistent" every call from it on. After "kill" no call
   * takes effect or settles, as if the process had ended.
   */
  mode: 'once' | 'persistent' | 'kill';
}

/** Returns services whose store and fileStorage have fault, and a getter of their call count. */
export function injectFault(services: FakeServices, fault: Fault | null) {
  let callCount = 0;

  function interceptCall<Result>(callMethod: () => Promise<Result>): Promise<Result> {
    const callIndex = callCount++;
    if (fault === null || callIndex < fault.callIndex) {
      return callMethod();
    }
    if (fault.mode === 'kill') {
      return new Promise(() => undefined);
    }
    return fault.mode === 'persistent' || callIndex === fault.callIndex
      ? Promise.reject(new Error(`Injected failure at callIndex ${callIndex}`))
      : callMethod();
  }

  function interceptMethods<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, methodName) =>
        (...parameters: unknown[]) =>
          interceptCall(() =>
            Reflect.apply(Reflect.get(target, methodName) as Function, target, parameters),
          ),
    });
  }

  return {
    faultyServices: {
      ...services,
      store: interceptMethods(services.store),
      fileStorage: interceptMethods(services.fileStorage),
    },
    getCallCount: () => callCount,
  };
}
