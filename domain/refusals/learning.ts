export const learningRefusals = {};
