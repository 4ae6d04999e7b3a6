"""The errors that service functions raise. Routes and commands show `message` to the caller."""

from http import HTTPStatus

from gateline.core.schemas import ErrorDetail


class ServiceError(Exception):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        details: list[ErrorDetail] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.details = details
        self.headers = headers


class UnauthorizedError(ServiceError):
    def __init__(self, message: str) -> None:
        headers = {"WWW-Authenticate": "Bearer"}
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", message, headers=headers)


class ForbiddenError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", message)


class NotFoundError(ServiceError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, code, message)


class ConflictError(ServiceError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidInputError(ServiceError):
    def __init__(self, code: str, message: str, details: list[ErrorDetail] | None = None) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, details)


class RateLimitError(ServiceError):
    def __init__(self, code: str, message: str, retry_after_seconds: int) -> None:
        headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, code, message, headers=headers)
