export const account = {
  tagline: "A hot bath, ready when you are.",
  email: "E-mail",
  password: "Password",
  newPassword: "New password",
  passwordHint: "At least 8 characters.",
  name: "Your name",
  nameHint: "Your household sees this name.",
  signIn: "Sign in",
  signOut: "Sign out",
  forgotPassword: "Forgot password?",
  createAccount: "Create an account",
  signUpIntro: "One account for each person. You link your heater or join a household next.",
  signUp: "Create account",
  reset: {
    title: "Reset password",
    intro: "Enter your account's e-mail and we'll send you a code.",
    sendCode: "Send code",
    sent: "If {{email}} has an account, a code is on its way. It works for 30 minutes.",
    code: "Code from the e-mail",
    submit: "Set password and sign in",
    resend: "Send a new code",
    resent: "New code sent",
    done: "Password changed",
  },
} as const;

export const accountErrors = {
  incorrectPassword: "That isn't your current password.",
  emailTaken: "This e-mail already has an account. Sign in instead.",
  invalidCredentials: "That e-mail and password don't match. Try again or reset your password.",
  invalidResetCode: "That code is wrong or has expired. Check it, or ask for a new one.",
} as const;
