// React captures a stack for every element, and the Admin SDK for every request. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
