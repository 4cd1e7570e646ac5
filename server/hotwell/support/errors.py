from hotwell.errors import ErrorCode


class SupportErrorCode(ErrorCode):
    SUPPORT_UNAVAILABLE = "supportUnavailable"
