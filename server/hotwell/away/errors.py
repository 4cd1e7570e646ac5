from hotwell.errors import ErrorCode


class AwayErrorCode(ErrorCode):
    START_IN_PAST = "awayStartInPast"
    START_TOO_LATE = "awayStartTooLate"
    END_BEFORE_START = "awayEndBeforeStart"
    TOO_LONG = "awayTooLong"
    ALREADY_STARTED = "awayAlreadyStarted"
