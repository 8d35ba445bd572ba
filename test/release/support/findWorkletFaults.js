import path from 'path';
import {compileFunction} from 'vm';
import {parseSync, transformSync, traverse} from '@babel/core';

// All that a captured array offers (WKTJsiArrayWrapper.h in worklets-core).
const CAPTURED_ARRAY_MEMBERS =
  /^(concat|every|filter|find|findIndex|flat|forEach|includes|indexOf|join|length|map|pop|push|reduce|shift|some|unshift)$/;
const WORKLET_DEFINITION = /(\w+)\.__workletHash\s*=/g;
const PLACEHOLDER_DEPENDENCIES = new Proxy({}, {get: () => ({})});

/** Evaluates a module and returns its worklets, exported or not. */
const collectWorklets = (source, filename, factoryName) => {
  const {code} = transformSync(source, {filename});
  const worklets = [];
  const moduleExports = {};
  const evaluateModule = compileFunction(
    code.replace(WORKLET_DEFINITION, 'worklets.push($1); $&'),
    ['exports', 'require', 'worklets'],
  );
  const requireModule = (id) =>
    require(id.startsWith('.') ? path.resolve(filename, '..', id) : id);

  evaluateModule(moduleExports, requireModule, worklets);
  if (factoryName) {
    moduleExports[factoryName](PLACEHOLDER_DEPENDENCIES);
  }

  const definitionCount = code.match(WORKLET_DEFINITION).length;
  if (worklets.length !== definitionCount) {
    throw new Error(
      `Only ${worklets.length} of ${definitionCount} worklets were created; pass factoryName`,
    );
  }
  return worklets;
};

const findValueFaults = (name, value) => {
  if (value === undefined) {
    return [`${name} is undefined`];
  }
  if (typeof value === 'function') {
    return value.__workletHash ? [] : [`${name} is not a worklet`];
  }
  if (ArrayBuffer.isView(value)) {
    return [`${name} is a typed array`];
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, field]) =>
    findValueFaults(`${name}.${key}`, field),
  );
};

const findReferenceFaults = (name, value, {parent, parentPath}) => {
  const isSpread =
    parentPath.isSpreadElement() ||
    (parentPath.isCallExpression() &&
      parentPath.get('callee').matchesPattern('Object.assign'));
  if (isSpread) {
    return [`${name} is spread`];
  }
  const isUnsupportedArrayMember =
    Array.isArray(value) &&
    parentPath.isMemberExpression({computed: false}) &&
    !CAPTURED_ARRAY_MEMBERS.test(parent.property.name);
  return isUnsupportedArrayMember
    ? [`${name}.${parent.property.name} is unavailable`]
    : [];
};

const findUsageFaults = ({__closure: closure, __initData: {code}}) => {
  const faults = [];
  const ast = parseSync(`(${code})`, {babelrc: false, configFile: false});
  traverse(ast, {
    FunctionExpression(workletPath) {
      for (const [name, value] of Object.entries(closure)) {
        const binding = workletPath.scope.getOwnBinding(name);
        if (!binding.constant) {
          faults.push(`${name} is reassigned`);
        }
        for (const reference of binding.referencePaths) {
          faults.push(...findReferenceFaults(name, value, reference));
        }
      }
      workletPath.stop();
    },
  });
  return faults;
};

/**
 * Transforms `source` with the project's Babel configuration and describes each
 * captured variable that works in Node but fails in the worklet runtime.
 * `factoryName` names an export that creates a worklet when it is called.
 */
export const findWorkletFaults = (source, filename, factoryName) =>
  collectWorklets(source, filename, factoryName).flatMap((worklet) => [
    ...Object.entries(worklet.__closure).flatMap(([name, value]) =>
      findValueFaults(name, value),
    ),
    ...findUsageFaults(worklet),
  ]);
