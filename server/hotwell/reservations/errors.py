from hotwell.errors import ErrorCode


class ReservationErrorCode(ErrorCode):
    LIMIT_REACHED = "reservationLimitReached"
    TIME_OFF_STEP = "reservationTimeOffStep"
