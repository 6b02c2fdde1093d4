import { LOGO_MEGABYTES } from './admin-schemas.js';

/** The English words for what administration refuses, in the API and in the app. */
export const ADMIN_REFUSALS = {
  last_administrator:
    'The council must keep an active person who manages both users and roles. Name another one first.',
  own_membership: 'You cannot change your own account. Ask another administrator.',
  role_beyond_own: 'You can only give a role whose permissions you hold yourself.',
  member_above_own:
    'This person manages roles. Only someone who does too can change their role or end their access.',
  role_unknown: 'This council has no such role.',
  role_name_taken: 'Another role already has this name.',
  role_in_use: 'Someone still has this role. Give them another one first.',
  council_unknown: 'You do not manage users in this council.',
  already_member: 'This address already belongs to someone in this council.',
  email_taken: 'This address cannot be used. Add it as a new user instead.',
  email_fixed: 'This account’s address cannot be changed. Add the new address as a new user.',
  user_deactivated: 'This account is deactivated.',
  user_active: 'Deactivate this account first.',
  hand_over_unknown: 'Choose another active member of this council.',
  logo_invalid: 'Choose a PNG, JPEG or WebP picture.',
  logo_too_large: `Choose a picture of at most ${LOGO_MEGABYTES} MB.`,
  request_pending: 'A deletion request is already waiting for an answer.',
  request_answered: 'This request has already been answered.',
};
