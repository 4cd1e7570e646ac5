from datetime import timedelta


class TemporaryDeliveryError(Exception):
    def __init__(self, message: str, retry_after: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class PermanentDeliveryError(Exception):
    pass
