export const messageRefusals = {
  thread_changed: 'A new message has just arrived. Read it first.',
};
