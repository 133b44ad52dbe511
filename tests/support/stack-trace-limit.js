// The Admin SDK captures a stack for every request. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
