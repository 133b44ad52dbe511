export const chefRefusals = {
  document_not_jpeg: 'We couldn’t read that photo. Take it again, or choose another.',
  document_already_uploaded: 'An earlier photo was saved instead. Choose this one again to replace it.',
  expiry_date_not_in_future: 'The expiry date must be after today.',
  new_document_required: 'Your right-to-work document has expired. Replace it, then resubmit.',
  chef_profile_changed: 'The chef has changed their profile or document since you opened it. Check it again.',
  chef_already_reviewed: 'A different decision has already been saved for this chef.',
};
