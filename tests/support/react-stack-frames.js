/** React captures a stack for every element. That is slow, and only the component stacks of its warnings use it. */
const nativewindRuntime = require('nativewind/jsx-runtime');
const react = require('react');
const reactRuntime = require('react/jsx-runtime');

function omitStackFrames(createElement) {
  return (...elementArguments) => {
    const { stackTraceLimit } = Error;
    // With a limit of 0, V8 still starts a capture.
    Error.stackTraceLimit = undefined;
    const element = createElement(...elementArguments);
    Error.stackTraceLimit = stackTraceLimit;
    return element;
  };
}

react.createElement = omitStackFrames(react.createElement);
// The app's JSX calls NativeWind's runtime, which has kept React's original functions since the preset loaded it.
for (const runtime of [reactRuntime, nativewindRuntime]) {
  runtime.jsx = omitStackFrames(runtime.jsx);
  runtime.jsxs = omitStackFrames(runtime.jsxs);
}
nativewindRuntime.createInteropElement = omitStackFrames(nativewindRuntime.createInteropElement);
