export const moderationRefusals = {
  already_reported: 'You’ve already reported this, and we’re looking at it. Message us to add more.',
  own_content: 'You wrote this, so you can’t report it. Message us if it needs changing.',
  author_deleted: 'That account has been deleted. Message us if you still need help.',
  report_resolved: 'A colleague has already closed this report.',
  author_not_suspended: 'That account isn’t suspended. Suspend it first, or choose another outcome.',
};
