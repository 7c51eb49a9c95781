export const errors = {
  unreachable: "Can't connect. Check your connection and try again.",
  service_unavailable:
    'Dotory is unavailable right now. Try again in a moment.',
  rate_limited_one: 'Too many attempts. Try again in {{count}} minute.',
  rate_limited_other: 'Too many attempts. Try again in {{count}} minutes.',
  storage: "Couldn't save to this phone. Free up some storage and try again.",
  unknown: 'Something went wrong. Try again.',
  byCode: {
    invalid_credentials: "That ID and password don't match.",
    invalid_recovery_code: "That ID and recovery code don't match.",
    invalid_id_token: "We couldn't confirm that sign-in. Try again.",
    session_expired: 'Your session has ended. Sign in again.',
    account_deleted: 'This account has been deleted.',
    wrong_password: "That isn't your current password.",
    login_id_taken: 'That ID is taken. Choose another.',
    password_too_common: 'That password is too easy to guess. Choose another.',
    record_limit_reached:
      'Your book is full at 100,000 records. Delete one to add another.',
    provider_not_configured: "That sign-in method isn't available yet.",
    provider_unavailable:
      "That sign-in service isn't responding. Try again in a moment.",
    validation_failed:
      "Something you entered wasn't accepted. Check it and try again.",
  },
};
