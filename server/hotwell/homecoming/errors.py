from hotwell.errors import ErrorCode


class HomecomingErrorCode(ErrorCode):
    HOMECOMING_NEEDS_HOME = "homecomingNeedsHome"
