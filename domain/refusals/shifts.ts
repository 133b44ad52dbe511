export const shiftRefusals = {};
