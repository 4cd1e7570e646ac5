from enum import StrEnum

from hotwell_adapter.camel_model import CamelModel


class ErrorCode(StrEnum):
    """Each feature declares its codes in a subclass; the OpenAPI file lists them all."""


class CommonErrorCode(ErrorCode):
    INVALID_INPUT = "invalidInput"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "notFound"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    RATE_LIMITED = "rateLimited"
    SERVER_ERROR = "serverError"


class ErrorResponse(CamelModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: ErrorCode, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.fields = fields


class ConflictError(ApiError):
    """A valid request that the current state refuses."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(409, code, message)


class InvalidFieldError(ApiError):
    def __init__(
        self, field: str, message: str, code: ErrorCode = CommonErrorCode.INVALID_INPUT
    ) -> None:
        super().__init__(422, code, f"{field}: {message}", {field: message})


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, CommonErrorCode.FORBIDDEN, message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, CommonErrorCode.NOT_FOUND, message)
