export const chefRefusals = {};
