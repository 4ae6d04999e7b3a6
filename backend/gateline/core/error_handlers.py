"""Converts every exception to the API's one error shape."""

from http import HTTPStatus

import psycopg
import sqlalchemy.exc
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from gateline.core.errors import ConflictError, InvalidInputError, ServiceError
from gateline.core.logs import log_error
from gateline.core.schemas import (
    ErrorContent,
    ErrorDetail,
    ErrorResponse,
    replace_unstorable_characters,
)

MAX_ERROR_DETAILS = 20

HTTP_ERROR_CODES: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "unauthorized",
    HTTPStatus.FORBIDDEN: "forbidden",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "body_too_large",
}


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (ServiceError, HTTPException, RequestValidationError):
        app.add_exception_handler(error_type, handle_error)


async def handle_error(request: Request, error: Exception) -> Response:
    service_error = _convert_error(error)
    if service_error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        log_error(f"{request.method} {request.scope['path']!r} failed", error)
    content = ErrorContent(
        code=service_error.code, message=service_error.message, details=service_error.details
    )
    return Response(
        ErrorResponse(error=content).model_dump_json(),
        status_code=service_error.status_code,
        headers=service_error.headers,
        media_type="application/json",
    )


def _convert_error(error: Exception) -> ServiceError:
    match error:
        case ServiceError():
            return error
        case HTTPException():
            code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
            headers = dict(error.headers or {})
            return ServiceError(error.status_code, code, error.detail, headers=headers)
        case RequestValidationError():
            return _convert_validation_error(error)
        case sqlalchemy.exc.DBAPIError(orig=Exception() as driver_error):
            return _convert_error(driver_error)
        case psycopg.errors.UniqueViolation() | psycopg.errors.ForeignKeyViolation():
            return ConflictError("write_conflict", "A concurrent change conflicts with this one.")
        case psycopg.OperationalError() | sqlalchemy.exc.TimeoutError():
            message = "The database is unavailable. Retry the request."
            return ServiceError(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)
        case _:
            message = "The server could not process the request."
            return ServiceError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", message)


def _convert_validation_error(error: RequestValidationError) -> ServiceError:
    details = [
        ErrorDetail(
            field=replace_unstorable_characters(".".join(map(str, problem["loc"]))),
            message=replace_unstorable_characters(problem["msg"]),
        )
        for problem in error.errors()[:MAX_ERROR_DETAILS]
    ]
    message = f"{details[0].field}: {details[0].message}"
    return InvalidInputError("invalid_request", message, details)
