from hotwell.errors import ErrorCode


class AccountErrorCode(ErrorCode):
    EMAIL_TAKEN = "emailTaken"
    INVALID_CREDENTIALS = "invalidCredentials"
    INVALID_RESET_CODE = "invalidResetCode"
    INCORRECT_PASSWORD = "incorrectPassword"
