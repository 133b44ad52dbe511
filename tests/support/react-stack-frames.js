/** React captures a stack for every element. That is slow, and only the component stacks of its warnings use it. */
const react = require('react');
const jsxRuntime = require('react/jsx-runtime');

function omitStackFrames(createElement) {
  return (...elementArguments) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    const element = createElement(...elementArguments);
    Error.stackTraceLimit = stackTraceLimit;
    return element;
  };
}

react.createElement = omitStackFrames(react.createElement);
jsxRuntime.jsx = omitStackFrames(jsxRuntime.jsx);
jsxRuntime.jsxs = omitStackFrames(jsxRuntime.jsxs);
