export const MIN_PASSWORD_LENGTH = 10;

const EMAIL_PATTERN = /^[^@\s<>,;:]+@[^@\s<>,;:]+$/;

const validateEmail = (typedEmail, otherMembers) => {
  const email = typedEmail.trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    return 'Enter an address such as name@company.com';
  }
  const owner = otherMembers.find(member => member.email === email);
  return owner && `${owner.displayName} already has this address`;
};

/** Returns an error message by key for each invalid field of a member. */
export const validateMember = ({ displayName, email }, otherMembers) => {
  const emailError = validateEmail(email, otherMembers);
  return {
    ...(displayName.trim() === '' && { displayName: 'Name is required' }),
    ...(emailError && { email: emailError }),
  };
};

const validateNewPassword = (newPassword, currentPassword) => {
  if ([...newPassword].length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  }
  return (
    newPassword === currentPassword &&
    'Choose a different password from your current one'
  );
};

/** Returns an error message by key. Like the server, it ignores surrounding spaces. */
export const validatePasswordChange = passwords => {
  const currentPassword = passwords.currentPassword.trim();
  const newPassword = passwords.newPassword.trim();
  const newPasswordError = validateNewPassword(newPassword, currentPassword);
  return {
    ...(currentPassword === '' && {
      currentPassword: 'Enter the password that you signed in with',
    }),
    ...(newPasswordError && { newPassword: newPasswordError }),
    ...(passwords.confirmation.trim() !== newPassword && {
      confirmation: 'The two passwords do not match',
    }),
  };
};
