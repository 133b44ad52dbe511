export const payRefusals = {};
