import vm from 'vm';

const hostValues = new WeakSet();

/** Marks a fake of a C++ object or function, which runtimes share by reference. */
export const markAsHostValue = (value) => {
  hostValues.add(value);
  return value;
};

/**
 * Imitates a worklets-core runtime (WKTJsiObjectWrapper.h, WKTJsiWorklet.h): a
 * separate global scope that evaluates each worklet's code string against a
 * copy of its closure. Returns the function that copies a value into it.
 */
export const createWorkletRuntime = (getNowMs) => {
  const context = vm.createContext({performance: {now: getNowMs}});
  // A script-level Math avoids a slow sandbox lookup on each use.
  vm.runInContext('var global = this; const Math = this.Math;', context);

  const copyFunction = (original) => {
    if (!original.__workletHash) {
      return () => {
        throw new Error(`The function '${original.name}' is not a worklet`);
      };
    }
    const closure = copyValue(original.__closure);
    const worklet = vm.runInContext(`(${original.__initData.code})`, context);
    return worklet.bind({__closure: closure});
  };

  const copyValue = (value) => {
    if (value !== Object(value) || hostValues.has(value)) {
      return value;
    }
    if (typeof value === 'function') {
      return copyFunction(value);
    }
    if (Array.isArray(value)) {
      return value.map(copyValue);
    }
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, copyValue(field)]),
    );
  };

  return copyValue;
};
