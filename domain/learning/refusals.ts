export const learningRefusals = {
  module_changed: 'This module changed while you were editing. Copy your text, then open the module again.',
  module_limit_reached: 'There’s room for 100 modules. Retire one you no longer use.',
};
